import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import {
  type QueryReport,
  QueryReportsContext,
  RefetchScreenContext,
  ReportQueryContext,
} from './screenQueries';

interface ScreenProps {
  /** The part that does not scroll. */
  header?: ReactNode;
  /** A QueryList, a ScreenScrollView or a FormScrollView, and any open Sheet. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const reportsById = useRef(new Map<string, QueryReport>());
  const [reports, setReports] = useState<QueryReport[]>([]);

  const reportQuery = useCallback((id: string, report?: QueryReport) => {
    if (report) reportsById.current.set(id, report);
    else reportsById.current.delete(id);
    setReports([...reportsById.current.values()]);
  }, []);
  const refetchScreen = useCallback(
    () => Promise.all([...reportsById.current.values()].map(({ refetch }) => refetch())),
    [],
  );

  return (
    <ReportQueryContext value={reportQuery}>
      <RefetchScreenContext value={refetchScreen}>
        <QueryReportsContext value={reports}>
          <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
            <View style={styles.header}>
              <OfflineBanner reports={reports} />
              {header}
            </View>
            {children}
          </View>
        </QueryReportsContext>
      </RefetchScreenContext>
    </ReportQueryContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
