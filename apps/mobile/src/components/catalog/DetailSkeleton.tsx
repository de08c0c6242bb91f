import { Skeleton, SkeletonBlock } from "../ui";

/** The shape of a complex's or a unit's page: images, a headline, and rows of details. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} />
      <SkeletonBlock width="55%" height={28} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={64} />
      {[0, 1, 2, 3].map((index) => (
        <SkeletonBlock key={index} height={36} />
      ))}
    </Skeleton>
  );
}
