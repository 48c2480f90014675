import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

/** What limits before sign-in count by: the caller's address, or for IPv6 the /64 that one subscriber holds. */
export const networkOf = ({ ip }: FastifyRequest): string => normalizeIP(ip ?? "");
