import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { SignedWaiverContent } from '../../components/waivers/SignedWaiverContent';
import { useWaiverSignature } from '../../hooks/waivers/useWaivers';

/** What the user signed, in the wording of the version that they signed. */
export function SignedWaiverScreen({ route }) {
  const signatureQuery = useWaiverSignature(route.params.waiverId);

  return (
    <Screen
      header={<TitleBar title={signatureQuery.data?.content.title ?? 'Signed form'} />}
      onRefresh={signatureQuery.refetch}
    >
      <QueryView query={signatureQuery}>
        {(signature) => <SignedWaiverContent signature={signature} />}
      </QueryView>
    </Screen>
  );
}
