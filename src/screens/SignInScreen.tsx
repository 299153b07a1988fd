import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '../components/Wordmark';
import { signInForm } from '../domain/signInForm';
import { NoConnection, useAccount } from '../hooks/useAccount';
import { useForm } from '../hooks/useForm';
import { corner, space, usePalette } from '../theme';
import {
  Banner,
  Building2Icon,
  Button,
  CircleAlertIcon,
  Column,
  EyeIcon,
  EyeOffIcon,
  Field,
  IconButton,
  InfoIcon,
  LockIcon,
  MailIcon,
  Text,
  type BannerProps,
} from '../ui';

const BLANK = { workspace: '', email: '', password: '' };
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen({ notice }: { notice?: string }) {
  const { accentTint } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const account = useAccount();
  const form = useForm(signInForm, BLANK);
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const [isBusy, setBusy] = useState(false);
  const [showsPassword, setShowsPassword] = useState(false);
  const [banner, setBanner] = useState<BannerProps | null>(notice ? { icon: InfoIcon, text: notice } : null);

  async function attempt(request: () => Promise<void>, retry: () => void) {
    setBanner(null);
    setBusy(true);
    try {
      await request();
    } catch (error) {
      const actions = error instanceof NoConnection ? [{ label: 'Retry', onPress: retry }] : [];
      setBanner({ icon: CircleAlertIcon, tone: 'danger', text: (error as Error).message, actions });
    }
    setBusy(false);
  }

  function signIn() {
    const details = form.submit();
    if (details) void attempt(() => account.signIn(details), signIn);
  }

  function resetPassword() {
    const email = signInForm.shape.email.safeParse(form.values.email).data;
    if (!email) return setBanner({ icon: InfoIcon, text: 'Enter your e-mail address first' });
    void attempt(async () => {
      await account.resetPassword(email);
      setBanner({ icon: MailIcon, tone: 'success', text: `If ${email} has an account, a reset link is on its way` });
    }, resetPassword);
  }

  return (
    <Column grow style={styles.screen}>
      <View style={[styles.halo, styles.haloAbove, { backgroundColor: accentTint }]} />
      <View style={[styles.halo, styles.haloBelow, { backgroundColor: accentTint }]} />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg, paddingTop: top + space.xl }]}
      >
        <Column gap="md">
          <Wordmark />
          <Text ink="secondary" style={styles.promise}>
            Every call and every message, answered.
          </Text>
          {banner && (
            <View style={styles.banner}>
              <Banner {...banner} />
            </View>
          )}
          <Field
            label="Workspace code"
            icon={Building2Icon}
            enterKeyHint="next"
            onSubmitEditing={() => emailInput.current?.focus()}
            {...AS_TYPED}
            {...form.field('workspace')}
          />
          <Field
            ref={emailInput}
            label="E-mail"
            icon={MailIcon}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
            {...AS_TYPED}
            {...form.field('email')}
          />
          <Field
            ref={passwordInput}
            label="Password"
            icon={LockIcon}
            secureTextEntry={!showsPassword}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={signIn}
            trailing={
              <IconButton
                icon={showsPassword ? EyeOffIcon : EyeIcon}
                label={showsPassword ? 'Hide characters' : 'Show characters'}
                onPress={() => setShowsPassword(!showsPassword)}
              />
            }
            {...AS_TYPED}
            {...form.field('password')}
          />
          <Button large label="Sign in" busy={isBusy} onPress={signIn} style={styles.submit} />
          <Button label="Forgot password?" variant="plain" disabled={isBusy} onPress={resetPassword} />
        </Column>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: corner.field, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xxl },
  halo: { borderRadius: corner.pill, height: 300, opacity: 0.7, position: 'absolute', width: 300 },
  haloAbove: { right: -120, top: -130 },
  haloBelow: { bottom: -170, left: -140 },
  promise: { marginBottom: space.lg },
  screen: { overflow: 'hidden' },
  submit: { marginTop: space.md },
});
