import type { RichSpan } from '@pulang/shared/rules/rich-text'
import type { JSX } from 'react'
import { Platform, StyleSheet, Text, type TextProps } from 'react-native'
import { openLink } from '@/services/open-link'
import { useColors } from '@/theme/theme'

// In a browser only a real anchor responds to the keyboard and the context menu.
function buildLinkProps(href: string): TextProps {
  const anchorProps = {
    role: 'link',
    href,
    hrefAttrs: { target: '_blank', rel: 'noreferrer' },
  } as const
  return Platform.OS === 'web' ? anchorProps : { role: 'link', onPress: () => openLink(href) }
}

/** The styled runs of one block. They inherit their size and colour from the enclosing `Text`. */
export function RichSpans({ spans }: { readonly spans: RichSpan[] }): JSX.Element[] {
  const color = useColors().action
  return spans.map(({ text, isBold, isItalic, href }, index) => (
    <Text
      key={index}
      style={[
        isBold && styles.bold,
        isItalic && styles.italic,
        Boolean(href) && [styles.link, { color }],
      ]}
      {...(href && buildLinkProps(href))}
    >
      {text}
    </Text>
  ))
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
})
