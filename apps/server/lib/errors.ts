import type { ErrorBody } from "@tagalong/contract";

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const notFound = (): ApiError => new ApiError(404, "not_found", "Not found");

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError(400, "invalid", message, { [field]: message });

/** Something that whoever runs the server must put right. Commands print its message without a stack. */
export class SetupError extends Error {}
