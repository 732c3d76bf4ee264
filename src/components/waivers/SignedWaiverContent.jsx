import { Image } from 'expo-image';
import { View } from 'react-native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatFullDateTime } from '../../utils/dateTime';
import { SIGNATURE_ASPECT_RATIO } from '../../utils/waivers/signatureImage';
import { formatAnswer } from '../../utils/waivers/waiverAnswers';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

/** The text, answers and image of a `WaiverSignature`. */
export function SignedWaiverContent({ signature }) {
  const styles = useStyles();
  const business = useActiveBusiness();
  const { content, answers, signaturePng, signedAt } = signature;

  return (
    <>
      <Notice
        tone="success"
        icon="check-decagram-outline"
        title={`Signed ${formatFullDateTime(signedAt)}`}
        message={`Only ${business.name} sees your answers.`}
      />
      {content.body !== '' && <Text color="textSecondary">{content.body}</Text>}
      <RowGroup>
        {content.fields.map((field) => (
          <View key={field.key} accessible style={styles.answer}>
            <Text variant="caption" color="textSecondary">
              {field.label}
            </Text>
            <Text variant="headline">{formatAnswer(field, answers[field.key])}</Text>
          </View>
        ))}
      </RowGroup>
      <Card>
        <Text role="heading" aria-level={2} variant="headline">
          Your signature
        </Text>
        <Image
          source={{ uri: `data:image/png;base64,${signaturePng}` }}
          accessible
          accessibilityLabel="Your signature, as submitted"
          cachePolicy="none"
          contentFit="contain"
          style={styles.image}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  answer: { gap: 2, paddingVertical: spacing.s },
  image: {
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
