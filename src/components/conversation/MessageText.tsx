import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { clip } from '../../domain/fields';
import { splitLinks } from '../../lib/links';
import { Text, toastError, Touch, type Ink } from '../../ui';
import { copyText } from '../copyText';

const FIRST_SHOWN = 1200;
const ACTIONS = [{ name: 'copy', label: 'Copy' }];

export function MessageText({ text, ink }: { text: string; ink: Ink }) {
  // Cut by characters and not by `numberOfLines`, which can crash Android when the text has links.
  const [shown, setShown] = useState(FIRST_SHOWN);
  const isCut = text.length > shown;
  return (
    <>
      <Text ink={ink} accessibilityActions={ACTIONS} onAccessibilityAction={() => copyText(text)}>
        {splitLinks(isCut ? `${clip(text, shown).replace(/\s\S{0,200}$/, '')} …` : text).map(
          ({ text: part, url }, index) =>
            url ? (
              <Text
                key={index}
                role="link"
                ink={ink}
                style={styles.link}
                onPress={() => Linking.openURL(url).catch(toastError)}
              >
                {part}
              </Text>
            ) : (
              part
            ),
        )}
      </Text>
      {isCut && (
        <Touch onPress={() => setShown(shown * 8)} style={styles.more}>
          <Text variant="strong" ink={ink} style={styles.link}>
            Show more
          </Text>
        </Touch>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  more: { justifyContent: 'center' },
});
