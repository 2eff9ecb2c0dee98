import type {
  ItemDetails,
  PersonalDetails,
  Profile,
  ProfileItem,
} from '@rotalight/core/profile/schemas';
import { useQuery } from '@tanstack/react-query';
import { showSaved } from '../services/showSaved';
import { useAccount } from './useAccount';

const profileKey = ['profile'];

export function useProfile() {
  const { api } = useAccount();
  return useQuery({
    queryKey: profileKey,
    queryFn: () => api.get<Profile>('/profile'),
  });
}

export function useProfileChanges() {
  const { api, queryClient } = useAccount();

  function changeItems(change: (items: ProfileItem[]) => ProfileItem[]) {
    showSaved<Profile>(
      queryClient,
      profileKey,
      profile => profile && { ...profile, items: change(profile.items) },
    );
  }

  async function saveDetails(details: PersonalDetails) {
    const profile = await api.put<Profile>('/profile', details);
    showSaved(queryClient, profileKey, () => profile);
  }

  async function saveItem(id: string, details: ItemDetails) {
    const saved = await api.put<ProfileItem>(`/profile/items/${id}`, details);
    changeItems(items =>
      items.some(item => item.id === id)
        ? items.map(item => (item.id === id ? saved : item))
        : [saved, ...items],
    );
  }

  async function removeItem(id: string) {
    await api.delete(`/profile/items/${id}`);
    changeItems(items => items.filter(item => item.id !== id));
  }

  return { saveDetails, saveItem, removeItem };
}
