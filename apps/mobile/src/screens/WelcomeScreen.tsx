import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { fonts, spacing } from '@yearpost/theme';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { useIsOnline } from '../api/connectivity';
import { useSession } from '../api/session';
import {
  Button,
  EMAIL_INPUT_PROPS,
  FieldError,
  FormTextField,
  Notice,
  Sky,
  Text,
  useIsKeyboardVisible,
} from '../components';
import { LegalLinks } from '../features/auth/LegalLinks';
import { useCodeRequest } from '../features/auth/useCodeRequest';
import { Wordmark } from '../features/auth/Wordmark';
import type { ScreenProps } from '../navigation/routes';
import { emailSchema } from '../validation/email';

const formSchema = z.object({ email: emailSchema });

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef<ScrollView>(null);
  const wasRevoked = useSession((session) => session.status === 'signedOut' && session.wasRevoked);
  const codeRequest = useCodeRequest();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) => codeRequest.requestCode(email));

  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => isKeyboardVisible && scrollRef.current?.scrollToEnd()}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      {isFocused && isOnline && <StatusBar barStyle="light-content" />}
      <Sky variant="welcome" style={[styles.sky, { minHeight: insets.top + MIN_SKY_HEIGHT }]}>
        <View style={[styles.wordmark, { paddingTop: insets.top }]}>
          <Wordmark />
        </View>
      </Sky>
      <View style={styles.form}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
          {t('welcome.headline')}
          {'\n'}
          <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.emphasis}>
            {t('welcome.headlineEmphasis')}
          </Text>
        </Text>
        <Text color="textMuted" style={styles.pitch}>
          {t('welcome.pitch')}
        </Text>
        {wasRevoked && <Notice message={t('welcome.revoked')} />}
        <FormTextField
          control={control}
          name="email"
          label={t('email')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          enterKeyHint="send"
          onChange={codeRequest.reset}
          onSubmitEditing={() => submit()}
        />
        <FieldError message={codeRequest.errorText} />
        <View>
          <Button
            label={t('welcome.requestCode')}
            loading={codeRequest.isPending}
            onPress={submit}
          />
          <Button
            label={t('welcome.usePassword')}
            variant="text"
            style={styles.passwordButton}
            onPress={() => navigation.navigate('Password', { email: getValues('email') })}
          />
          <LegalLinks />
        </View>
      </View>
    </ScrollView>
  );
}

const MIN_SKY_HEIGHT = 210;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sky: { flexGrow: 1 },
  wordmark: { position: 'absolute', left: 0, right: 0, height: '40%', justifyContent: 'center' },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  emphasis: { fontFamily: fonts.serifItalic },
  pitch: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  passwordButton: { marginTop: spacing.sm },
});
