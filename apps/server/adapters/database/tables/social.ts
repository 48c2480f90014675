export interface SocialTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  follows: { followerId: string; followeeId: string; createdAt: Date };
  completions: { deliveryId: string; shipperId: string; travelerId: string; completedAt: Date; onTime: boolean };
  carriedTallies: { userId: string; carried: number; onTime: number };
  /** What a user's followers see. A review or a completion has one row for each of its two people. */
  posts: {
    userId: string;
    at: Date;
    /** Of the review, or of the completed Delivery. */
    id: string;
    /** The other person, if the post always names them. */
    namedUserId: string | null;
  };
}
