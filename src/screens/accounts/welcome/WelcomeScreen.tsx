import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  createDiscStyle,
  FadeIn,
  Row,
  Screen,
  SegmentedControl,
  Stack,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { LegalLinks } from '../shared/LegalLinks';
import { AuthSessionEndNotice } from './AuthSessionEndNotice';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

const MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Create account' },
] as const;

export function WelcomeScreen() {
  const navigation = useNavigation();
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const [email, setEmail] = useState('');
  const Form = mode === 'signIn' ? SignInForm : SignUpForm;

  return (
    <Screen isHeaderless hasGlow>
      <FadeIn style={styles.brand}>
        <View style={createDiscStyle(76, 'primary')}>
          <Image source={require('../../../../assets/splash-icon.png')} alt="" style={styles.logo} />
        </View>
        <Stack align="center" gap={0}>
          <AppText variant="wordmark" role="heading" style={styles.wordmark}>
            Sorrel
          </AppText>
          <AppText tone="muted" align="center">
            Your plan. Your coach. Every day.
          </AppText>
        </Stack>
      </FadeIn>
      <FadeIn index={1} style={styles.form}>
        <AuthSessionEndNotice />
        <Card style={styles.card}>
          <SegmentedControl options={MODES} value={mode} onChange={setMode} />
          <Form email={email} onEmailChange={setEmail} />
        </Card>
      </FadeIn>
      <Row justify="center" gap="lg" wrap>
        <Button variant="text" label="Join the team" onPress={() => navigation.navigate('JoinTeam')} />
        <LegalLinks />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  logo: { width: 46, height: 46 },
  wordmark: { fontSize: 48, lineHeight: 60 },
  form: { flexGrow: 1, gap: spacing.md },
  card: { gap: 14, padding: spacing.xl, borderRadius: radii.panel },
});
