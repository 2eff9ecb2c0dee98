import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { to: string; subject: string; text: string };

/** A local SMTP server that hands each mail over and delivers none. */
export async function startMailbox(onMail: (mail: ReceivedMail) => void) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          envelope.rcptTo.forEach(({ address }) =>
            onMail({ to: address, subject, text }),
          );
          done();
        }, done);
    },
  });
  await new Promise<void>(listening => smtp.listen(0, '127.0.0.1', listening));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>(closed => smtp.close(closed)),
  };
}
