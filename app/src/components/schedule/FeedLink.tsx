import Calendar from 'react-native-feather/icons/Calendar';
import Clock from 'react-native-feather/icons/Clock';
import Lock from 'react-native-feather/icons/Lock';
import Share2 from 'react-native-feather/icons/Share2';
import { useFeedChanges } from '../../hooks/useCalendarFeed';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { Problem } from '../../services/problem';
import { colors } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';

export function FeedLink({ url }: { url: string }) {
  const t = useLabels();
  const dialogs = useDialogs();
  const { system, shareText } = useDevice();
  const changes = useFeedChanges();

  async function revoke() {
    const isSure = await dialogs.confirm({
      title: t('feed.revokeTitle'),
      message: t('feed.revokeMessage'),
      confirmLabel: t('feed.revokeConfirm'),
      isDestructive: true,
    });
    if (isSure) await changes.revoke();
  }

  // Many Android phones have no app that opens a webcal link.
  const subscribe = () =>
    system
      .openUrl(url.replace(/^https?:/, 'webcal:'))
      .catch((cause: unknown) => {
        throw new Problem('feed.noCalendarApp', cause);
      });

  return (
    <>
      <Scroll>
        <Card title={t('feed.link')}>
          <Text variant="small" color={colors.muted} selectable>
            {url}
          </Text>
          <Button
            look="soft"
            icon={Share2}
            label={t('feed.share')}
            onPress={() => shareText(url)}
          />
        </Card>
        <Text variant="small" color={colors.muted}>
          {t('feed.otherCalendars')}
        </Text>
        <Notice tone="amber" icon={Lock} message={t('feed.privacy')} />
        <Notice tone="blue" icon={Clock} message={t('feed.delay')} />
      </Scroll>
      <Footer>
        <Button
          icon={Calendar}
          label={t('feed.subscribe')}
          onPress={subscribe}
        />
        <Button
          look="softDanger"
          isSmall
          label={t('feed.revoke')}
          onPress={revoke}
        />
      </Footer>
    </>
  );
}
