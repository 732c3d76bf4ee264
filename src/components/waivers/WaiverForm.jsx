import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWaiverForm } from '../../hooks/waivers/useWaiverForm';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { DiscardChangesSheet } from '../DiscardChangesSheet';
import { Screen } from '../Screen';
import { Tag } from '../Tag';
import { TitleBar } from '../TitleBar';

import { SignatureField } from './SignatureField';
import { WaiverField } from './WaiverField';
import { WaiverFormFooter } from './WaiverFormFooter';
import { WaiverIntroduction } from './WaiverIntroduction';

/**
 * The form for one version of a `waiver`.
 *
 * @param {object} props
 * @param {{fields: object[], inputs: unknown[], isDraft?: boolean}} [props.prefill] The inputs of an
 *   earlier version. With `isDraft` they were never submitted.
 * @param {boolean} props.isOutdated Whether a newer version exists.
 * @param {(inputs: unknown[]) => void} props.onOpenLatestVersion
 * @param {() => void} props.onSigned
 */
export function WaiverForm({ waiver, prefill, isOutdated, onOpenLatestVersion, onSigned }) {
  const form = useWaiverForm(waiver, { prefill, onSigned });
  const scrollViewRef = useRef(null);
  const cardOffsetRef = useRef(0);
  const fieldOffsetsRef = useRef([]);

  function scrollToFirstError(errors) {
    const fieldIndex = waiver.fields.findIndex((_, index) => errors.inputs?.[index]);
    if (fieldIndex === -1) {
      scrollViewRef.current.scrollToEnd();
    } else {
      scrollViewRef.current.scrollTo({
        y: cardOffsetRef.current + fieldOffsetsRef.current[fieldIndex] - spacing.xl,
      });
    }
  }

  return (
    <Screen
      ref={scrollViewRef}
      header={
        <TitleBar title={waiver.title} trailing={prefill && <Tag label="Updated" tone="info" />} />
      }
      footer={
        <WaiverFormFooter
          isOutdated={isOutdated}
          isSubmitting={form.isSubmitting}
          error={form.error}
          onSubmit={() => form.submitForm(scrollToFirstError)}
          onOpenLatestVersion={() => onOpenLatestVersion(form.getInputs())}
        />
      }
    >
      <WaiverIntroduction body={waiver.body} isPrefilled={Boolean(prefill)} />
      {waiver.fields.length > 0 && (
        <Card
          style={styles.fields}
          onLayout={({ nativeEvent }) => {
            cardOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          {waiver.fields.map((field, index) => (
            <View
              key={field.key}
              onLayout={({ nativeEvent }) => {
                fieldOffsetsRef.current[index] = nativeEvent.layout.y;
              }}
            >
              <WaiverField control={form.control} name={`inputs.${index}`} field={field} />
            </View>
          ))}
        </Card>
      )}
      <SignatureField control={form.control} />
      <DiscardChangesSheet hasChanges={form.hasUnsavedInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.l },
});
