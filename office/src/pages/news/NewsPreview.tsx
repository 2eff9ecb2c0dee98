import { Anchor, Title, Typography } from '@mantine/core';
import { isOpenableLink } from '@rotalight/core/news/links';
import type { NewsDraft } from '@rotalight/core/news/schemas';
import Markdown, { type Components } from 'react-markdown';

/** As on the phone: a line break is kept, a picture is its words, and few links open. */
const components: Components = {
  h1: 'h4',
  h2: 'h4',
  h3: 'h4',
  p: ({ children }) => <p style={{ whiteSpace: 'pre-line' }}>{children}</p>,
  img: ({ alt }) => alt,
  a: ({ href = '', children }) =>
    isOpenableLink(href) ? (
      <Anchor href={href} target="_blank" rel="noreferrer" td="underline">
        {children}
      </Anchor>
    ) : (
      children
    ),
};

export function NewsPreview({ title, body }: NewsDraft) {
  return (
    <Typography style={{ overflowWrap: 'anywhere' }}>
      {title && <Title order={3}>{title}</Title>}
      {/* Its own filter would drop a `tel:` link before ours saw it. */}
      <Markdown components={components} urlTransform={url => url}>
        {body}
      </Markdown>
    </Typography>
  );
}
