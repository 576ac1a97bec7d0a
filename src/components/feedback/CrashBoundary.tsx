import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { hideSplash } from '../../services/device/splash';
import { ScreenFrame } from '../layout/ScreenFrame';
import { EmptyState } from './EmptyState';

export function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['app', 'common']);
  useEffect(() => void hideSplash(), []);
  return (
    <ScreenFrame>
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.retry'), onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

/** An error while drawing would close the app, and end a guard's tracking with it. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    return this.state.crashed ? (
      <CrashNotice onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
