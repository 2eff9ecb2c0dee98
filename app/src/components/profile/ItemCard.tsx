import { useNavigation } from '@react-navigation/native';
import { isExpired } from '@rotalight/core/documents/expiry';
import { itemFacts } from '@rotalight/core/profile/facts';
import type { ProfileItem } from '@rotalight/core/profile/schemas';
import Edit2 from 'react-native-feather/icons/Edit2';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/tokens';
import { FileRow } from '../files/FileRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/layout';
import { Summary } from '../ui/Summary';
import { CheckPill } from './CheckPill';
import { Facts } from './Facts';
import { itemIcons } from './itemIcons';

export function ItemCard({ item }: { item: ProfileItem }) {
  const t = useLabels();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { kind, title, file } = item;
  const hasLapsed = kind === 'qualification' && isExpired(item.validTo, today);

  return (
    <Card>
      <Summary
        leading={<IconTile icon={itemIcons[kind]} />}
        title={title}
        trailing={
          <IconButton
            icon={Edit2}
            color={colors.primary}
            label={t('profile.editItem', { title })}
            onPress={() =>
              navigation.navigate('ProfileItemForm', { kind, item })
            }
          />
        }
      >
        {hasLapsed && (
          <Row>
            <CheckPill status="expired" />
          </Row>
        )}
      </Summary>
      <Facts facts={itemFacts(item, format)} />
      {file && <FileRow file={file} name={t(`${kind}.file`)} />}
    </Card>
  );
}
