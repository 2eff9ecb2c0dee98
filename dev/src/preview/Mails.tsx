import type { ReceivedMail } from '../mailbox';
import { usePolled } from './usePolled';

export function Mails() {
  const mails = usePolled<ReceivedMail>('/dev/mails');
  return (
    <section>
      <h2>Latest mail</h2>
      {mails.length === 0 && <p>Sign-in codes show here.</p>}
      {mails.map((mail, index) => (
        <article key={index} title={mail.text}>
          {mail.subject}
          <small>To {mail.to}</small>
        </article>
      ))}
    </section>
  );
}
