import { createFormat, type Format } from '@rotalight/core/format/createFormat';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import type { Notification } from '@rotalight/core/notifications/schemas';
import type { CallerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { mapInSlices } from '../../inSlices';
import { selectAgency } from '../agency/queries';
import { insertNotifications } from './queries';

export type Notice = Pick<Notification, 'kind' | 'userId' | 'recordId'> & {
  summarise: (format: Format) => string;
  reason?: string | null;
};

/** A closed app hears nothing, and these can't wait until it is opened. */
const ALSO_MAILED = /^(shift_|request_|release_|timesheet_rejected|bank_)/;

/** Tells workers what the agency decided, if the transaction commits. */
export async function notify(
  { clock, mailQueue, live, caller }: CallerContext,
  tx: Transaction,
  notices: Notice[],
) {
  const agency = await selectAgency(tx, caller.agencyId);
  const format = createFormat(agency, agency.timeZone);
  const labels = resolveLabels(agency.config.labels);

  const sent = await insertNotifications(
    tx,
    await mapInSlices(notices, ({ summarise, reason, ...notice }) => ({
      ...notice,
      summary: summarise(format),
      reason: reason || null,
    })),
    clock.now(),
  );

  const mails = sent
    .filter(({ notification }) => ALSO_MAILED.test(notification.kind))
    .map(({ email, notification: { kind, summary, reason } }) => ({
      to: email,
      subject: labels[`notification.${kind}`],
      text: [
        summary,
        reason && `${labels['notification.reason']}: ${reason}`,
        agency.name,
      ]
        .filter(Boolean)
        .join('\n\n'),
    }));
  await mailQueue.add(tx, mails);

  tx.afterCommit(() =>
    live.emitToEach(
      'notification.new',
      sent.map(({ notification }) => notification),
    ),
  );
}
