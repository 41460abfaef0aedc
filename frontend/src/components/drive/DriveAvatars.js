import AvatarGroup, { MAX_AVATAR_COUNT } from '../ui/AvatarGroup';

/** Who is going: initials where the viewer may see a name, and a car for everyone else. */
export default function DriveAvatars({ drive }) {
  const { counts, goingNames } = drive;
  const people = Array.from({ length: Math.min(counts.going, MAX_AVATAR_COUNT) }, (_, index) =>
    goingNames[index] ? { name: goingNames[index] } : { colorKey: String(index) },
  );
  return <AvatarGroup people={people} totalCount={counts.going} />;
}
