import Check from 'lucide-react-native/icons/check';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Trip } from '../../../domain/documents/trip';
import { isActiveMember } from '../../../domain/permissions';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { useMembers } from '../../hooks/useTripData';
import { AvatarStack } from '../common/AvatarStack';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { ProductHeading } from './ProductHeading';

/** The Trip Pass for `trip` and who it covers, above the actions in `children`. */
export function PassCard({ trip, children }: { trip: Trip | undefined; children: ReactNode }) {
  const { t } = useTranslation('purchases');
  const { colors } = useTheme();
  const members = useMembers(trip?.id ?? '').filter(isActiveMember);
  const benefits = [
    t('tripPass.benefits.unlimited'),
    members.length > 2
      ? t('tripPass.benefits.allMembers', { memberCount: members.length })
      : t('tripPass.benefits.everyone'),
    t('tripPass.benefits.lateJoiners'),
  ];

  return (
    <Card selected padding="none">
      <View style={styles.section}>
        <ProductHeading
          icon={Ticket}
          tone="accent"
          title={t('tripPass.title')}
          subtitle={
            trip ? t('tripPass.forTrip', { tripName: trip.name }) : t('tripPass.forOneTrip')
          }
          trailing={<AvatarStack members={members} maxCount={4} />}
        />
      </View>
      {/* iOS cannot dash a single side of a border. */}
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.section}>
        <View style={styles.benefits}>
          {benefits.map(text => (
            <IconText
              key={text}
              icon={Check}
              text={text}
              variant="body"
              color="text"
              iconColor="positive"
            />
          ))}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gutter, padding: spacing.lg },
  benefits: { gap: spacing.sm },
});
