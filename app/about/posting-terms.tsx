import PolicyDocument from '@/components/about/PolicyDocument';

export default function PostingTermsScreen() {
  return <PolicyDocument name="postingTerms" />;
}
