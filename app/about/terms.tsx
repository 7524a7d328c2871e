import PolicyDocument from '@/components/about/PolicyDocument';

export default function TermsScreen() {
  return <PolicyDocument name="terms" />;
}
