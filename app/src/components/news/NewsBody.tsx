import { isOpenableLink } from '@rotalight/core/news/links';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, {
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useServices';
import { colors, space, type } from '../../styles/tokens';

function Link({ url, children }: { url: string; children: ReactNode }) {
  const { system } = useDevice();
  const { run } = useAction(() => system.openUrl(url));
  return (
    <Text role="link" onPress={run} style={styles.link}>
      {children}
    </Text>
  );
}

function renderLink({ key, attributes }: ASTNode, children: ReactNode[]) {
  const url = String(attributes.href);
  return isOpenableLink(url) ? (
    <Link key={key} url={url}>
      {children}
    </Link>
  ) : (
    <Text key={key}>{children}</Text>
  );
}

const rules: RenderRules = {
  // The colour is set here, where a link inside can override it.
  textgroup: ({ key }, children) => (
    <Text key={key} style={styles.words}>
      {children}
    </Text>
  ),
  link: renderLink,
  blocklink: renderLink,
  // Loading a picture would tell its host who is reading, so it shows as its words.
  image: ({ key, content }) => <Text key={key}>{content}</Text>,
};

export function NewsBody({ markdown }: { markdown: string }) {
  return (
    <Markdown rules={rules} style={elementStyles}>
      {markdown}
    </Markdown>
  );
}

const heading = {
  ...type.heading,
  marginTop: space.sm,
  marginBottom: space.sm,
};
const elementStyles = {
  body: type.body,
  paragraph: { marginTop: 0, marginBottom: space.md },
  heading1: { ...heading, ...type.subtitle },
  heading2: heading,
  heading3: heading,
  heading4: type.bodyStrong,
  heading5: type.bodyStrong,
  heading6: type.bodyStrong,
  bullet_list: { marginBottom: space.sm },
  ordered_list: { marginBottom: space.sm },
  list_item: { marginBottom: space.xs },
  blockquote: {
    marginBottom: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    borderColor: colors.primaryLight,
    backgroundColor: colors.surface,
  },
  hr: { marginBottom: space.md, backgroundColor: colors.border },
};

const styles = StyleSheet.create({
  words: { color: colors.text },
  link: { color: colors.primary, textDecorationLine: 'underline' },
});
