import { createFormat } from '@rotalight/core/format/createFormat';
import type { Alert } from '@rotalight/core/safety/alerts';
import { describeAlert } from '@rotalight/core/safety/describeAlert';
import { safetyTimings } from '@rotalight/core/safety/timings';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { mailPriority, type QueuedMail } from '../../jobs/mailQueue';
import { selectOffices, takeAlertsToMail, type Office } from './queries';

function writeMails(
  alert: Alert,
  office: Office,
  publicUrl: string,
): QueuedMail[] {
  const format = createFormat(office, office.timeZone);
  const { headline, facts } = describeAlert(alert, format);
  const text = [
    `${headline}.`,
    facts.map(({ name, value }) => `${name}: ${value}`).join('\n'),
    `This is sent every ${safetyTimings.mailAgainAfterMin} minutes until somebody acknowledges it:\n${publicUrl}/office/`,
  ].join('\n\n');
  return office.addresses.map(to => ({
    to,
    subject: `Safety alert: ${headline}`,
    text,
    priority: alert.kind === 'help' ? mailPriority.help : mailPriority.alert,
  }));
}

export async function mailAlerts(
  { mailQueue, settings }: Context,
  tx: Transaction,
  now: Date,
) {
  const alerts = await takeAlertsToMail(tx, now);
  if (alerts.length === 0) return;

  const offices = await selectOffices(
    tx,
    alerts.map(alert => alert.agencyId),
  );
  const mails = offices.flatMap(office =>
    alerts
      .filter(alert => alert.agencyId === office.agencyId)
      .flatMap(alert => writeMails(alert, office, settings.PUBLIC_URL)),
  );
  await mailQueue.add(tx, mails);
}
