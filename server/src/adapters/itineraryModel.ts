export type ModelTier = 'fast' | 'quality';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  tier: ModelTier;
  messages: ChatMessage[];
  /** The name and JSON Schema of the expected reply. */
  replyFormat: { name: string; schema: Record<string, unknown> };
  signal: AbortSignal;
}

export interface ModelReply {
  /** Unvalidated text, which may be empty or not JSON. */
  text: string;
  /** True if the model reached its token limit before the end of the reply. */
  isTruncated: boolean;
}

export interface ItineraryModel {
  /** True if replies are sample data. The app labels such results. */
  readonly isSample: boolean;
  /** Rejects with a ModelError, or as soon as `request.signal` aborts. */
  generateReply(request: ModelRequest): Promise<ModelReply>;
}

type ModelErrorCode = 'model_unavailable' | 'model_busy' | 'model_refused';

export class ModelError extends Error {
  override readonly name = 'ModelError';
  readonly code: ModelErrorCode;

  constructor(code: ModelErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
