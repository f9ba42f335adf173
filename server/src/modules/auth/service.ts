import { hash, randomInt, randomUUID } from 'node:crypto';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Mail, Mailer } from '../../adapters/mailer.js';
import {
  acquireAdvisoryLock,
  getOnlyRow,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database.js';
import { signInCodes, users } from '../../db/schema/users.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import type { Session, VerifyCodeInput } from './schemas.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;

/** Matches the codes that count towards the hourly limits. */
export const isRecentCode = gt(signInCodes.createdAt, sql`now() - interval '1 hour'`);

interface CodeRequest {
  email: string;
  ipAddress: string;
}

function hashCode(codeId: string, code: string): string {
  return hash('sha256', `${codeId}:${code}`);
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Branchline code`,
    text: [
      `Enter this code to sign in to Branchline: ${code}`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Orders concurrent sign-in requests for one email, across all server processes. */
async function lockEmail(transaction: Transaction, email: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `sign-in:${email}`);
}

async function assertBelowCodeLimits(
  transaction: Transaction,
  { email, ipAddress }: CodeRequest,
): Promise<void> {
  const recentCodes = await transaction
    .select({ ipAddress: signInCodes.ipAddress })
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), isRecentCode));
  const sameAddressCount = recentCodes.filter((code) => code.ipAddress === ipAddress).length;

  if (
    sameAddressCount >= limits.hourlyCodesPerEmailAndIp ||
    recentCodes.length >= limits.hourlyCodesPerEmail
  ) {
    throw new ApiError(
      'rate_limited',
      `email is limited to ${limits.hourlyCodesPerEmail} codes per hour, ${limits.hourlyCodesPerEmailAndIp} per IP address`,
    );
  }
}

export async function sendSignInCode(
  database: Database,
  mailer: Mailer,
  request: CodeRequest,
): Promise<void> {
  const id = randomUUID();
  const code = randomInt(1_000_000).toString().padStart(6, '0');

  await runTransaction(database, async (transaction) => {
    await lockEmail(transaction, request.email);
    await assertBelowCodeLimits(transaction, request);
    await transaction.insert(signInCodes).values({
      ...request,
      id,
      codeHash: hashCode(id, code),
      expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
    });
  });

  try {
    await mailer.sendMail(buildCodeMail(request.email, code));
  } catch (cause) {
    // An undelivered code does not count towards the limits, unless attempts were already made on it.
    await database.delete(signInCodes).where(and(eq(signInCodes.id, id), eq(signInCodes.attemptCount, 0)));
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the sign-in email', { cause });
  }
}

/** Counts an attempt against the email's newest code, and returns whether `code` matches it. */
async function consumeCodeAttempt(transaction: Transaction, email: string, code: string): Promise<boolean> {
  const newestCodeId = transaction
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(eq(signInCodes.email, email))
    .orderBy(desc(signInCodes.createdAt))
    .limit(1);

  const [usableCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.id, newestCodeId),
        gt(signInCodes.expiresAt, sql`now()`),
        lt(signInCodes.attemptCount, limits.attemptsPerSignInCode),
      ),
    )
    .returning();

  return usableCode !== undefined && usableCode.codeHash === hashCode(usableCode.id, code);
}

/** Exchanges a code for a session, and creates the user on first sign-in. */
export async function verifySignInCode(
  database: Database,
  { email, code, platform }: VerifyCodeInput,
): Promise<Session> {
  const session = await runTransaction(database, async (transaction) => {
    await lockEmail(transaction, email);
    // Throwing here would roll back the attempt count.
    if (!(await consumeCodeAttempt(transaction, email, code))) return null;

    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction.insert(users).values({ email }).onConflictDoNothing();
    const user = getOnlyRow(await transaction.select().from(users).where(eq(users.email, email)));
    return { user, token: await createSession(transaction, user.id, platform) };
  });

  if (!session) throw new ApiError('invalid_code', 'code is wrong, expired, used or out of attempts');
  return session;
}
