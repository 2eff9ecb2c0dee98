import type { Page } from '@rotalight/core/api/paging';
import type { Notification } from '@rotalight/core/notifications/schemas';
import { recordFrom, type Client } from '../testing/client';
import { aNewsItem } from '../testing/news';
import type { Cast } from './cast';

const referrals = {
  title: 'Refer a friend and earn £100',
  body: `We need more care assistants and forklift drivers. You get **£100** once your friend has worked ten shifts.

Send their name to [the bookings team](mailto:bookings@example.com).`,
};

const jackets = {
  title: 'New high-visibility jackets',
  body: `Everyone who works in a yard or a warehouse gets a new jacket. Please collect yours **before your next shift**.

## Where and when

- 20 Dock Street, ground floor
- Monday to Friday, 08:00 to 18:00
- Bring your old jacket, so that we can recycle it

Check the [size guide](https://example.com/sizes) first. If you can’t get to the office, [call us](tel:+442079460000) and we will post it.`,
};

/** Weeks of decisions were seeded in a moment, and would all be under the bell. */
async function readOldNotifications(worker: Client) {
  const { items } = await recordFrom<Page<Notification>>(
    worker.get('/notifications'),
  );
  const [, second] = items;
  if (!second) return;
  await recordFrom(
    worker.post(`/notifications/${second.id}/read`, { andEarlier: true }),
  );
}

export async function seedNews(cast: Cast) {
  const { id } = await aNewsItem(cast, referrals);
  await recordFrom(cast.employee.post(`/news/${id}/read`, {}));
  await aNewsItem(cast, jackets);
  await readOldNotifications(cast.employee);
  await readOldNotifications(cast.subcontractor);
}
