import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, usePalette } from '../theme';
import { IconButton } from './IconButton';
import { ArrowLeftIcon } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  title: ReactNode;
  onBack?(): void;
  actions?: ReactNode;
  /** Search and filters, under the title. */
  tools?: ReactNode;
  ground?: 'page' | 'surface';
  children: ReactNode;
};

export function Page({ title, onBack, actions, tools, ground = 'page', children }: Props) {
  const palette = usePalette();
  const bar = { backgroundColor: palette.surface, borderColor: palette.divider, paddingTop: useSafeAreaInsets().top };
  return (
    <Column grow style={{ backgroundColor: palette[ground] }}>
      <View style={[styles.bar, bar]}>
        <Row style={[styles.titleRow, !onBack && styles.inset]}>
          {onBack && <IconButton icon={ArrowLeftIcon} label="Back" ink="text" onPress={onBack} />}
          {typeof title === 'string' ? (
            <Text grow role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          ) : (
            title
          )}
          {actions}
        </Row>
        {tools && (
          <Column gap="sm" style={styles.tools}>
            {tools}
          </Column>
        )}
      </View>
      {children}
    </Column>
  );
}

/** A page's scrolling body, which keeps the focused field above the keyboard. */
export function PageScroll({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <KeyboardAwareScrollView bottomOffset={space.xxl} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <Column gap="lg" style={{ padding: space.lg, paddingBottom }}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  inset: { paddingLeft: space.lg, paddingRight: space.md },
  title: { textAlign: 'left' },
  titleRow: { minHeight: 60, paddingHorizontal: space.xs },
  tools: { paddingBottom: space.md, paddingHorizontal: space.lg },
});
