import PolicyDocument from '@/components/about/PolicyDocument';

export default function PrivacyScreen() {
  return <PolicyDocument name="privacy" />;
}
