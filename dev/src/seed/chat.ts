import type { Conversation } from '@rotalight/core/chat/schemas';
import { aMessage, latestConversationOf } from '../testing/chat';
import { recordFrom } from '../testing/client';
import type { Cast } from './cast';

/** The employee answers, and both sides have read that far. */
async function answerAndRead(
  { coordinator, employee }: Cast,
  id: string,
  answer: string,
) {
  const { cursor } = await aMessage(employee, id, answer);
  await recordFrom(employee.post(`/conversations/${id}/read`, { cursor }));
  await recordFrom(
    coordinator.post(`/admin/conversations/${id}/read`, { cursor }),
  );
}

async function seedPayrollChat(cast: Cast) {
  const { coordinator, employee } = cast;
  const { id } = await recordFrom<Conversation>(
    coordinator.post('/admin/conversations', {
      userId: employee.id,
      title: 'Payroll',
    }),
  );
  await aMessage(
    coordinator,
    id,
    'Your new tax code has come through. It applies from your next payslip.',
  );
  await answerAndRead(cast, id, 'Thanks for sorting that.');
}

export async function seedChat(cast: Cast) {
  const { coordinator, employee, subcontractor } = cast;
  const { id } = await latestConversationOf(employee);
  await seedPayrollChat(cast);

  await aMessage(
    coordinator,
    id,
    'Could you cover Harbour House on Friday? Same hours as last week.',
  );
  await answerAndRead(cast, id, 'Yes, I can do that.');
  await aMessage(coordinator, id, 'Thank you.');
  await aMessage(coordinator, id, 'Your pass is at the side entrance.');

  const other = await latestConversationOf(subcontractor);
  await aMessage(
    subcontractor,
    other.id,
    'Is there parking at the depot, or should I take the bus?',
  );
}
