import type { Site } from '@rotalight/core/sites/schemas';
import { useState } from 'react';
import { Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { SearchBox } from '../../components/SearchBox';
import { TwoLines } from '../../components/TwoLines';
import { useList } from '../../hooks/useQueries';
import { CheckpointsDialog } from './CheckpointsDialog';
import { SiteDialog } from './SiteDialog';

export function SitesPage() {
  const [search, setSearch] = useState('');
  const sites = useList<Site>('/admin/sites', { search });
  return (
    <Page
      title="Sites"
      actions={
        <DialogButton leftSection={<Plus size={16} />} dialog={<SiteDialog />}>
          Add a site
        </DialogButton>
      }
    >
      <SearchBox label="Search by name or address" onSearch={setSearch} />
      <PagedTable
        list={sites}
        columns={{
          Site: site => <TwoLines main={site.name} detail={site.address} />,
          'Radius and position': site => (
            <TwoLines
              main={`${site.geofenceRadiusM} m`}
              detail={`${site.lat}, ${site.lng}`}
            />
          ),
          'Time zone': site => site.timeZone,
        }}
        actions={site => (
          <>
            <DialogButton
              size="xs"
              variant="light"
              dialog={<CheckpointsDialog site={site} />}
            >
              Checkpoints
            </DialogButton>
            <DialogButton
              size="xs"
              variant="light"
              dialog={<SiteDialog site={site} />}
            >
              Edit
            </DialogButton>
          </>
        )}
        empty={
          search
            ? 'No site matches that.'
            : 'No sites yet. Add one, and then its shifts.'
        }
      />
    </Page>
  );
}
