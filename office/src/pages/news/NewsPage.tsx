import { Text } from '@mantine/core';
import { excerptOf } from '@rotalight/core/news/excerpt';
import type { NewsItem } from '@rotalight/core/news/schemas';
import { Plus } from 'react-feather';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Dialog } from '../../components/Dialog';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { NewsPreview } from './NewsPreview';
import { PublishDialog } from './PublishDialog';

function Actions({ item }: { item: NewsItem }) {
  return (
    <>
      <DialogButton
        size="xs"
        variant="light"
        dialog={
          <Dialog title="News">
            <NewsPreview {...item} />
          </Dialog>
        }
      >
        Read
      </DialogButton>
      <ConfirmButton
        size="xs"
        variant="light"
        color="red"
        label="Withdraw"
        question={`Withdraw “${item.title}”?`}
        consequence="It leaves every worker’s phone, and can’t be brought back."
        action={() => api.delete(`/admin/news/${item.id}`)}
      />
    </>
  );
}

export function NewsPage() {
  const format = useFormat();
  const news = useList<NewsItem>('/admin/news');
  return (
    <Page
      title="News"
      actions={
        <DialogButton
          leftSection={<Plus size={16} />}
          dialog={<PublishDialog />}
        >
          Write news
        </DialogButton>
      }
    >
      <PagedTable
        list={news}
        columns={{
          Item: item => (
            <TwoLines main={item.title} detail={excerptOf(item.body)} />
          ),
          Published: item => (
            <Text size="sm" miw="max-content">
              {format.day(item.publishedAt, 'medium')}
            </Text>
          ),
        }}
        actions={item => <Actions item={item} />}
        empty="No news yet. What you publish reaches every worker’s phone."
      />
    </Page>
  );
}
