import {
  type Complex,
  countUnitsByType,
  type RoomGroup,
  type Unit,
  type UnitType,
} from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import type { ResourceState } from "../../../hooks/useResource";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { sizes, spacing } from "../../../theme";
import {
  BottomBar,
  Button,
  commonStyles,
  EmptyMessage,
  OfflineBanner,
  ScrollArea,
  TabStrip,
} from "../../ui";
import { ComplexGallery } from "./ComplexGallery";
import { ComplexIntroduction } from "./ComplexIntroduction";
import { ComplexTopBar } from "./ComplexTopBar";
import { RoomGroupList } from "./RoomGroupList";

const GALLERY_ASPECT_RATIO = 390 / 260;
/** Of the window's height, so that a short phone shows prices without scrolling. */
const MAX_GALLERY_FRACTION = 1 / 3;

interface ComplexOverviewProps {
  complex: Complex;
  unitList: ResourceState<Unit[]>;
  /** Set while the screen shows stored data after a failed refresh. */
  offlineFetchedAt: string | undefined;
  onRefresh: () => Promise<unknown>;
  onOpenUnitList: (unitType: UnitType, roomGroup?: RoomGroup) => void;
}

export function ComplexOverview({
  complex,
  unitList,
  offlineFetchedAt,
  onRefresh,
  onOpenUnitList,
}: ComplexOverviewProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { contentWidth } = useWindowLayout();
  const { height: windowHeight } = useWindowDimensions();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [selectedType, setSelectedType] = useState<UnitType | null>(null);

  const typeCounts = countUnitsByType(complex, unitList.data);
  const selection =
    typeCounts.find(({ type }) => type === selectedType) ?? typeCounts[0];
  const photoHeight = Math.min(
    contentWidth / GALLERY_ASPECT_RATIO,
    windowHeight * MAX_GALLERY_FRACTION,
  );

  return (
    <>
      <ComplexTopBar complex={complex} isCollapsed={isCollapsed} />
      <ScrollArea
        refreshControl={
          <RefreshControl {...pullToRefresh} progressViewOffset={insets.top} />
        }
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(
            nativeEvent.contentOffset.y > photoHeight - sizes.header,
          )
        }
        contentContainerStyle={{
          paddingBottom: spacing.lg + (selection ? 0 : insets.bottom),
        }}
      >
        <ComplexGallery complex={complex} height={insets.top + photoHeight} />
        {offlineFetchedAt && (
          <OfflineBanner fetchedAt={offlineFetchedAt} onRetry={onRefresh} />
        )}
        <ComplexIntroduction complex={complex} />
        {selection ? (
          <>
            <TabStrip
              tabs={typeCounts.map(({ type, count }) => ({
                value: type,
                label: t(`catalog.unitTypes.${type}`),
                count,
              }))}
              selectedValue={selection.type}
              onSelect={setSelectedType}
            />
            <RoomGroupList
              unitList={unitList}
              unitType={selection.type}
              onSelect={(roomGroup) =>
                onOpenUnitList(selection.type, roomGroup)
              }
            />
          </>
        ) : (
          <EmptyMessage
            illustration="key-outline"
            title={t("catalog.complexes.noUnits")}
            message={t("catalog.complex.noUnitsHelp")}
          />
        )}
      </ScrollArea>
      {selection && (
        <BottomBar>
          <Button
            label={t(`catalog.complex.showUnits.${selection.type}`, {
              count: selection.count,
            })}
            onPress={() => onOpenUnitList(selection.type)}
            style={commonStyles.fill}
          />
        </BottomBar>
      )}
    </>
  );
}
