export interface SocialTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
