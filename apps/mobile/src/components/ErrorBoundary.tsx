import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button, commonStyles, EmptyState } from "./ui";

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** A restart mounts the screens again. The outbox lives outside them and keeps syncing. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashNotice({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={commonStyles.fill}>
      <EmptyState
        illustration="construct-outline"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button
          label={t("common.crash.restart")}
          icon="refresh"
          onPress={onRestart}
        />
      </EmptyState>
    </SafeAreaView>
  );
}
