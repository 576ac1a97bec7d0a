import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

interface Props {
  title: string;
  onClose: () => void;
}

export function PanelTitle({ title, onClose }: Props) {
  const { t } = useTranslation('common');
  return (
    <Row style={styles.row}>
      <Stack grow>
        <Txt variant="title" role="heading" aria-level={2}>
          {title}
        </Txt>
      </Stack>
      <IconButton icon={X} label={t('close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
});
