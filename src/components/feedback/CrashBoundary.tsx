import { MINUTE, SECOND } from '@guard/core/time/units';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { hideSplash } from '../../services/device/splash';
import { ScreenFrame } from '../layout/ScreenFrame';
import { EmptyState } from './EmptyState';

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 15 * SECOND;
/** After this long without a crash, the next one counts as the first. */
const RECOVERED_AFTER = MINUTE;

interface Scoped {
  /** What has failed. */
  scope?: 'app' | 'screen';
}

export function CrashNotice({
  scope = 'app',
  onRetry,
}: Scoped & { onRetry: () => void }) {
  const { t } = useTranslation('app');
  useEffect(() => void hideSplash(), []);
  return (
    <ScreenFrame>
      <EmptyState
        icon={TriangleAlert}
        title={t(`crash.${scope}.title`)}
        message={t(`crash.${scope}.message`)}
        action={{ label: t('crash.retry'), onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

/**
 * An error while drawing would close the app, and end a guard's tracking or a
 * commander's alerts with it. Nobody may be looking, so it tries again by itself.
 */
export class CrashBoundary extends Component<PropsWithChildren<Scoped>> {
  override state = { crashed: false };
  private wait = FIRST_WAIT;
  private timer?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch() {
    this.after(this.wait, this.retry);
  }

  override componentWillUnmount() {
    clearTimeout(this.timer);
  }

  private after(delay: number, act: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, delay);
  }

  private retry = () => {
    this.wait = Math.min(2 * this.wait, LONGEST_WAIT);
    this.after(RECOVERED_AFTER, () => (this.wait = FIRST_WAIT));
    this.setState({ crashed: false });
  };

  override render() {
    return this.state.crashed ? (
      <CrashNotice scope={this.props.scope} onRetry={this.retry} />
    ) : (
      this.props.children
    );
  }
}
