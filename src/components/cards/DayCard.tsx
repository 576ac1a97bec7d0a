import { View } from 'react-native';
import { space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Txt } from '../text/Txt';
import { Card, type CardProps } from './Card';

interface Props extends CardProps {
  /** Like "16". */
  day: string;
  /** Like "Sat". */
  weekday: string;
}

export function DayCard({ day, weekday, children, ...card }: Props) {
  const styles = useStyles();
  return (
    <Card {...card}>
      <View style={styles.row}>
        <View style={styles.date}>
          <Txt variant="display">{day}</Txt>
          <Txt variant="caption" tone="muted">
            {weekday}
          </Txt>
        </View>
        <View style={styles.details}>{children}</View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', gap: space.md },
  date: { minWidth: 36, alignItems: 'center', justifyContent: 'center' },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
}));
