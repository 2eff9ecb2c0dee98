import type { Agency } from '@rotalight/core/agency/schemas';
import { Loaded } from './components/Loaded';
import { AgencyContext } from './hooks/useAgency';
import { useRecord } from './hooks/useQueries';
import { useSignedInUser } from './hooks/useSignedInUser';
import { Shell } from './navigation/Shell';
import { SignInPage } from './pages/signIn/SignInPage';

function Office() {
  const query = useRecord<Agency>('/config');
  return (
    <Loaded query={query}>
      {agency => (
        <AgencyContext value={agency}>
          <Shell />
        </AgencyContext>
      )}
    </Loaded>
  );
}

export function App() {
  const user = useSignedInUser();
  return user ? <Office key={user.id} /> : <SignInPage />;
}
