import {baseApi as api} from './baseApi';

const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/account`}),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({url: `/account`, method: 'DELETE'}),
    }),
    completeSetup: build.mutation<
      CompleteSetupApiResponse,
      CompleteSetupApiArg
    >({
      query: queryArg => ({
        url: `/account/setup`,
        method: 'POST',
        body: queryArg.setupRequest,
      }),
    }),
    syncAccount: build.mutation<SyncAccountApiResponse, SyncAccountApiArg>({
      query: () => ({url: `/account/sync`, method: 'POST'}),
    }),
    removeLabels: build.mutation<RemoveLabelsApiResponse, RemoveLabelsApiArg>({
      query: () => ({url: `/account/labels`, method: 'DELETE'}),
    }),
    resumeSorting: build.mutation<
      ResumeSortingApiResponse,
      ResumeSortingApiArg
    >({
      query: () => ({url: `/account/sorting`, method: 'POST'}),
    }),
    updateMessage: build.mutation<
      UpdateMessageApiResponse,
      UpdateMessageApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateMessageRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getMessage: build.query<GetMessageApiResponse, GetMessageApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateMessages: build.mutation<
      UpdateMessagesApiResponse,
      UpdateMessagesApiArg
    >({
      query: queryArg => ({
        url: `/messages/batch`,
        method: 'POST',
        body: queryArg.updateMessagesRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    releaseIntray: build.mutation<
      ReleaseIntrayApiResponse,
      ReleaseIntrayApiArg
    >({
      query: queryArg => ({
        url: `/intrays/${encodeURIComponent(String(queryArg.intray))}/release`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getSettings: build.query<GetSettingsApiResponse, GetSettingsApiArg>({
      query: () => ({url: `/settings`}),
    }),
    updateSettings: build.mutation<
      UpdateSettingsApiResponse,
      UpdateSettingsApiArg
    >({
      query: queryArg => ({
        url: `/settings`,
        method: 'PATCH',
        body: queryArg.settingsChanges,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/google`,
        method: 'POST',
        body: queryArg.signInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({url: `/auth/revoke`, method: 'POST'}),
    }),
    listIntrays: build.query<ListIntraysApiResponse, ListIntraysApiArg>({
      query: () => ({url: `/intrays`}),
    }),
    listReleasedMessages: build.query<
      ListReleasedMessagesApiResponse,
      ListReleasedMessagesApiArg
    >({
      query: queryArg => ({
        url: `/intrays/${encodeURIComponent(String(queryArg.intray))}/released-references`,
      }),
    }),
    searchGmail: build.query<SearchGmailApiResponse, SearchGmailApiArg>({
      query: queryArg => ({
        url: `/gmail/messages`,
        params: {
          query: queryArg.query,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listGmailLabels: build.query<
      ListGmailLabelsApiResponse,
      ListGmailLabelsApiArg
    >({
      query: () => ({url: `/gmail/labels`}),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/messages`,
        params: {
          intray: queryArg.intray,
          query: queryArg.query,
          held: queryArg.held,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getSubscription: build.query<
      GetSubscriptionApiResponse,
      GetSubscriptionApiArg
    >({
      query: () => ({url: `/subscription`}),
    }),
    verifyPurchase: build.mutation<
      VerifyPurchaseApiResponse,
      VerifyPurchaseApiArg
    >({
      query: queryArg => ({
        url: `/subscription`,
        method: 'PUT',
        body: queryArg.purchaseReceipt,
      }),
    }),
    getMessageContent: build.query<
      GetMessageContentApiResponse,
      GetMessageContentApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}/content`,
      }),
    }),
    getConversation: build.query<
      GetConversationApiResponse,
      GetConversationApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}/conversation`,
      }),
    }),
    downloadAttachment: build.query<
      DownloadAttachmentApiResponse,
      DownloadAttachmentApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}/attachments/${encodeURIComponent(String(queryArg.index))}`,
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: queryArg => ({
        url: `/send`,
        method: 'POST',
        body: queryArg.sendRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getSendStatus: build.query<GetSendStatusApiResponse, GetSendStatusApiArg>({
      query: queryArg => ({
        url: `/send/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
      }),
    }),
    listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
      query: () => ({url: `/contacts`}),
    }),
    getWeekInsights: build.query<
      GetWeekInsightsApiResponse,
      GetWeekInsightsApiArg
    >({
      query: () => ({url: `/insights/week`}),
    }),
    getInsightsTotal: build.query<
      GetInsightsTotalApiResponse,
      GetInsightsTotalApiArg
    >({
      query: () => ({url: `/insights/total`}),
    }),
    listSuggestions: build.query<
      ListSuggestionsApiResponse,
      ListSuggestionsApiArg
    >({
      query: () => ({url: `/suggestions`}),
    }),
    acceptSuggestion: build.mutation<
      AcceptSuggestionApiResponse,
      AcceptSuggestionApiArg
    >({
      query: queryArg => ({
        url: `/suggestions/${encodeURIComponent(String(queryArg.id))}/accept`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    dismissSuggestion: build.mutation<
      DismissSuggestionApiResponse,
      DismissSuggestionApiArg
    >({
      query: queryArg => ({
        url: `/suggestions/${encodeURIComponent(String(queryArg.id))}/dismiss`,
        method: 'POST',
      }),
    }),
    listPresets: build.query<ListPresetsApiResponse, ListPresetsApiArg>({
      query: () => ({url: `/rules/presets`}),
    }),
    acceptPresets: build.mutation<
      AcceptPresetsApiResponse,
      AcceptPresetsApiArg
    >({
      query: queryArg => ({
        url: `/rules/presets`,
        method: 'POST',
        body: queryArg.presetSelection,
      }),
    }),
    previewPresets: build.query<
      PreviewPresetsApiResponse,
      PreviewPresetsApiArg
    >({
      query: queryArg => ({
        url: `/rules/presets/preview`,
        method: 'POST',
        body: queryArg.presetSelection,
      }),
    }),
    listRules: build.query<ListRulesApiResponse, ListRulesApiArg>({
      query: () => ({url: `/rules`}),
    }),
    createRule: build.mutation<CreateRuleApiResponse, CreateRuleApiArg>({
      query: queryArg => ({
        url: `/rules`,
        method: 'POST',
        body: queryArg.ruleCreation,
      }),
    }),
    reorderRules: build.mutation<ReorderRulesApiResponse, ReorderRulesApiArg>({
      query: queryArg => ({
        url: `/rules/order`,
        method: 'PUT',
        body: queryArg.ruleOrder,
      }),
    }),
    previewRule: build.query<PreviewRuleApiResponse, PreviewRuleApiArg>({
      query: queryArg => ({
        url: `/rules/preview`,
        method: 'POST',
        body: queryArg.rulePreviewRequest,
      }),
    }),
    updateRule: build.mutation<UpdateRuleApiResponse, UpdateRuleApiArg>({
      query: queryArg => ({
        url: `/rules/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.ruleChanges,
      }),
    }),
    deleteRule: build.mutation<DeleteRuleApiResponse, DeleteRuleApiArg>({
      query: queryArg => ({
        url: `/rules/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    countHeldMatches: build.query<
      CountHeldMatchesApiResponse,
      CountHeldMatchesApiArg
    >({
      query: queryArg => ({
        url: `/rules/${encodeURIComponent(String(queryArg.id))}/held-matches`,
      }),
    }),
    moveHeldMatches: build.mutation<
      MoveHeldMatchesApiResponse,
      MoveHeldMatchesApiArg
    >({
      query: queryArg => ({
        url: `/rules/${encodeURIComponent(String(queryArg.id))}/held-matches/move`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetAccountApiResponse = /** status 200  */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type CompleteSetupApiResponse = /** status 200  */ Account;
export type CompleteSetupApiArg = {
  setupRequest: SetupRequest;
};
export type SyncAccountApiResponse = /** status 200  */ Account;
export type SyncAccountApiArg = void;
export type RemoveLabelsApiResponse = /** status 200  */ Account;
export type RemoveLabelsApiArg = void;
export type ResumeSortingApiResponse = /** status 200  */ Account;
export type ResumeSortingApiArg = void;
export type UpdateMessageApiResponse = /** status 200  */ Message;
export type UpdateMessageApiArg = {
  id: string;
  /** A repeated request with the same key takes effect once. */
  'Idempotency-Key'?: string;
  updateMessageRequest: UpdateMessageRequest;
};
export type GetMessageApiResponse = /** status 200  */ MessageDetail;
export type GetMessageApiArg = {
  id: string;
};
export type UpdateMessagesApiResponse = /** status 200  */ UpdatedMessages;
export type UpdateMessagesApiArg = {
  /** A repeated request with the same key takes effect once. */
  'Idempotency-Key'?: string;
  updateMessagesRequest: UpdateMessagesRequest;
};
export type ReleaseIntrayApiResponse = unknown;
export type ReleaseIntrayApiArg = {
  intray: ScheduledIntray;
  /** A repeated request with the same key takes effect once. */
  'Idempotency-Key'?: string;
};
export type GetSettingsApiResponse = /** status 200  */ Settings;
export type GetSettingsApiArg = void;
export type UpdateSettingsApiResponse = /** status 200  */ Settings;
export type UpdateSettingsApiArg = {
  settingsChanges: SettingsChanges;
};
export type SignInApiResponse = /** status 200  */ Session;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListIntraysApiResponse = /** status 200  */ IntraySummaries;
export type ListIntraysApiArg = void;
export type ListReleasedMessagesApiResponse =
  /** status 200  */ ReleasedMessages;
export type ListReleasedMessagesApiArg = {
  intray: ScheduledIntray;
};
export type SearchGmailApiResponse = /** status 200  */ MessagePage;
export type SearchGmailApiArg = {
  query: string;
  cursor?: string;
};
export type ListGmailLabelsApiResponse = /** status 200  */ GmailLabelList;
export type ListGmailLabelsApiArg = void;
export type ListMessagesApiResponse = /** status 200  */ MessagePage;
export type ListMessagesApiArg = {
  intray?: Intray;
  /** Words that must all occur in the sender, subject or snippet. Includes archived mail. */
  query?: string;
  held?: boolean;
  cursor?: string;
  limit?: number;
};
export type GetSubscriptionApiResponse =
  /** status 200  */ SubscriptionOverview;
export type GetSubscriptionApiArg = void;
export type VerifyPurchaseApiResponse = /** status 200  */ Subscription;
export type VerifyPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type GetMessageContentApiResponse = /** status 200  */ MessageContent;
export type GetMessageContentApiArg = {
  id: string;
};
export type GetConversationApiResponse = /** status 200  */ Conversation;
export type GetConversationApiArg = {
  id: string;
};
export type DownloadAttachmentApiResponse = /** status 200  */ Blob;
export type DownloadAttachmentApiArg = {
  id: string;
  index: number;
};
export type SendMessageApiResponse = /** status 201  */ SendResult;
export type SendMessageApiArg = {
  /** A repeated request with the same key takes effect once. */
  'Idempotency-Key'?: string;
  sendRequest: SendRequest;
};
export type GetSendStatusApiResponse = /** status 200  */ SendStatus;
export type GetSendStatusApiArg = {
  idempotencyKey: string;
};
export type ListContactsApiResponse = /** status 200  */ ContactList;
export type ListContactsApiArg = void;
export type GetWeekInsightsApiResponse = /** status 200  */ WeekInsights;
export type GetWeekInsightsApiArg = void;
export type GetInsightsTotalApiResponse = /** status 200  */ InsightsTotal;
export type GetInsightsTotalApiArg = void;
export type ListSuggestionsApiResponse = /** status 200  */ SuggestionList;
export type ListSuggestionsApiArg = void;
export type AcceptSuggestionApiResponse = /** status 201  */ Rule;
export type AcceptSuggestionApiArg = {
  id: string;
  body: RuleChanges;
};
export type DismissSuggestionApiResponse = unknown;
export type DismissSuggestionApiArg = {
  id: string;
};
export type ListPresetsApiResponse = /** status 200  */ PresetList;
export type ListPresetsApiArg = void;
export type AcceptPresetsApiResponse = /** status 201  */ RuleList;
export type AcceptPresetsApiArg = {
  presetSelection: PresetSelection;
};
export type PreviewPresetsApiResponse = /** status 200  */ PresetPreview;
export type PreviewPresetsApiArg = {
  presetSelection: PresetSelection;
};
export type ListRulesApiResponse = /** status 200  */ RuleList;
export type ListRulesApiArg = void;
export type CreateRuleApiResponse = /** status 201  */ Rule;
export type CreateRuleApiArg = {
  ruleCreation: RuleCreation;
};
export type ReorderRulesApiResponse = /** status 200  */ RuleList;
export type ReorderRulesApiArg = {
  ruleOrder: RuleOrder;
};
export type PreviewRuleApiResponse = /** status 200  */ RulePreview;
export type PreviewRuleApiArg = {
  rulePreviewRequest: RulePreviewRequest;
};
export type UpdateRuleApiResponse = /** status 200  */ Rule;
export type UpdateRuleApiArg = {
  id: string;
  ruleChanges: RuleChanges;
};
export type DeleteRuleApiResponse = unknown;
export type DeleteRuleApiArg = {
  id: string;
};
export type CountHeldMatchesApiResponse = /** status 200  */ HeldMatches;
export type CountHeldMatchesApiArg = {
  id: string;
};
export type MoveHeldMatchesApiResponse = unknown;
export type MoveHeldMatchesApiArg = {
  id: string;
};
export type SortingState =
  'noRules' | 'active' | 'paused' | 'off' | 'reconnectRequired';
export type Entitlement = {
  status: 'none' | 'trial' | 'active' | 'expired';
  endsAt: string | null;
  remainingDayCount: number | null;
};
export type ImportProgress = {
  importedCount: number;
  /** Includes sent mail, and grows until the mailbox is fully listed. */
  totalCount: number;
  isComplete: boolean;
};
export type Account = {
  id: string;
  emailAddress: string;
  displayName: string;
  aliasAddresses: string[];
  timezone: string;
  setupCompleted: boolean;
  sortingState: SortingState;
  entitlement: Entitlement;
  importProgress: ImportProgress | null;
  lastSyncedAt: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fieldErrors?: {
    [key: string]: string;
  };
};
export type Intray = 'now' | 'daily' | 'weekly';
export type SetupRequest = {
  dailyReleaseTime: string;
  extraDailyReleaseTimes?: string[];
  weeklyReleaseDay: number;
  weeklyReleaseTime: string;
  unmatchedIntray: Intray;
};
export type MessageIntray = 'now' | 'daily' | 'weekly' | 'unsorted';
export type MessageSection = 'paused' | 'released' | 'held' | 'earlier';
export type Message = {
  id: string;
  threadId: string;
  fromName: string;
  fromAddress: string;
  subject: string;
  snippet: string;
  receivedAt: string;
  unread: boolean;
  intray: MessageIntray;
  placedByRuleId: string | null;
  placedByRuleName: string | null;
  /** True when the user chose the intray. */
  moved: boolean;
  heldUntil: string | null;
  /** Also true for trash and spam. */
  archived: boolean;
  version: number;
  section: MessageSection;
};
export type UpdateMessageRequest = {
  /** Moves and unarchives the message. */
  intray?: MessageIntray;
  /** With `intray`, undoes a move: the section that the message left. */
  section?: MessageSection;
  archived?: boolean;
  unread?: boolean;
  /** The change is ignored unless the message has this version. */
  version?: number;
};
export type MailAddress = {
  name: string;
  address: string;
};
export type Attachment = {
  index: number;
  /** Never contains a path separator. */
  fileName: string;
  mimeType: string;
  byteCount: number;
};
export type MessageDetail = {
  id: string;
  threadId: string;
  fromName: string;
  fromAddress: string;
  subject: string;
  snippet: string;
  receivedAt: string;
  unread: boolean;
  intray: MessageIntray;
  placedByRuleId: string | null;
  placedByRuleName: string | null;
  /** True when the user chose the intray. */
  moved: boolean;
  heldUntil: string | null;
  /** Also true for trash and spam. */
  archived: boolean;
  version: number;
  section: MessageSection;
  from: MailAddress;
  to: MailAddress[];
  cc: MailAddress[];
  /** Sanitised, with inline images embedded. Remote images have `data-remote-src` instead of `src`. Null above the limit of 5 MB. */
  html: string | null;
  hasRemoteImages: boolean;
  /** True when `html` sets a background, so its text colours must be kept. */
  hasBackground: boolean;
  /** The plain text that a reply quotes. */
  text: string;
  replyToAddresses: string[];
  /** The recipients that "reply all" adds. */
  replyAllCcAddresses: string[];
  attachments: Attachment[];
  /** The message in Gmail's web interface. */
  webUrl: string;
};
export type UpdatedMessages = {
  items: Message[];
};
export type MessageChanges = {
  /** Moves and unarchives the message. */
  intray?: MessageIntray;
  /** With `intray`, undoes a move: the section that the message left. */
  section?: MessageSection;
  archived?: boolean;
  unread?: boolean;
};
export type UpdateMessagesRequest = {
  messages: {
    id: string;
    /** The change is ignored unless the message has this version. */
    version?: number;
  }[];
  changes: MessageChanges;
};
export type ScheduledIntray = 'daily' | 'weekly';
export type Settings = {
  dailyReleaseTime: string;
  extraDailyReleaseTimes: string[];
  weeklyReleaseDay: number;
  weeklyReleaseTime: string;
  unmatchedIntray: Intray;
  timezone: string;
  pushEnabled: boolean;
  pushToken: string | null;
  hidePushContent: boolean;
  quietHoursEnabled: boolean;
  quietHoursStart: string;
  quietHoursEnd: string;
};
export type SettingsChanges = {
  dailyReleaseTime?: string;
  extraDailyReleaseTimes?: string[];
  weeklyReleaseDay?: number;
  weeklyReleaseTime?: string;
  unmatchedIntray?: Intray;
  timezone?: string;
  pushEnabled?: boolean;
  pushToken?: string | null;
  hidePushContent?: boolean;
  quietHoursEnabled?: boolean;
  quietHoursStart?: string;
  quietHoursEnd?: string;
};
export type Session = {
  sessionToken: string;
  accountId: string;
};
export type SignInRequest = {
  code: string;
  codeVerifier: string;
  /** The initial timezone of a new account. */
  timezone: string;
  /** Refuses any other Google account. A bearer token implies it. */
  expectedAccountId?: string;
};
export type IntraySummary = {
  /** Unread mail that is not held: the badge. */
  unreadCount: number;
  /** All listed mail, held mail included. */
  totalCount: number;
  heldCount: number;
  /** Null for Now. */
  nextReleaseAt: string | null;
};
export type IntraySummaries = {
  now: IntraySummary;
  daily: IntraySummary;
  weekly: IntraySummary;
};
export type ReleasedReference = {
  id: string;
  receivedAt: string;
  unread: boolean;
  version: number;
  section: MessageSection;
};
export type ReleasedMessages = {
  items: ReleasedReference[];
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type GmailLabel = {
  id: string;
  name: string;
};
export type GmailLabelList = {
  items: GmailLabel[];
};
export type Store = 'appStore' | 'play';
export type Subscription = {
  store: Store;
  storeProductId: string;
  status: 'active' | 'expired';
  renewalState: 'renewing' | 'cancelled' | 'paymentFailed';
  expiresAt: string;
  lastVerifiedAt: string;
};
export type SubscriptionOverview = {
  /** The product that the app sells. */
  productId: string;
  /** The stores whose purchases this server can verify. */
  supportedStores: Store[];
  subscription: Subscription | null;
};
export type PurchaseReceipt = {
  store: Store;
  /** Apple's signed transaction, or Play's purchase token. */
  purchaseToken: string;
};
export type MessageContent = {
  from: MailAddress;
  to: MailAddress[];
  cc: MailAddress[];
  /** Sanitised, with inline images embedded. Remote images have `data-remote-src` instead of `src`. Null above the limit of 5 MB. */
  html: string | null;
  hasRemoteImages: boolean;
  /** True when `html` sets a background, so its text colours must be kept. */
  hasBackground: boolean;
  /** The plain text that a reply quotes. */
  text: string;
  replyToAddresses: string[];
  /** The recipients that "reply all" adds. */
  replyAllCcAddresses: string[];
  attachments: Attachment[];
  /** The message in Gmail's web interface. */
  webUrl: string;
};
export type EarlierMessage = {
  id: string;
  from: MailAddress;
  isFromUser: boolean;
  snippet: string;
  receivedAt: string;
};
export type Conversation = {
  /** Oldest first. */
  items: EarlierMessage[];
};
export type SendResult = {
  id: string;
  threadId: string;
};
export type SendRequest = {
  /** Addresses, each bare or as `Name <address>`. */
  to: string[];
  /** Addresses, each bare or as `Name <address>`. */
  cc?: string[];
  subject: string;
  /** Plain text. The server appends the quoted or forwarded message. */
  body: string;
  replyToMessageId?: string;
  forwardMessageId?: string;
};
export type SendStatus = {
  /** `unconfirmed`: Gmail gave no answer, and the message is not in SENT yet. */
  status: 'sent' | 'unconfirmed' | 'notSent';
};
export type ContactList = {
  items: MailAddress[];
};
export type IntrayTotals = {
  now: number;
  daily: number;
  weekly: number;
};
export type DayInsight = {
  date: string;
  totals: IntrayTotals;
};
export type SenderInsight = {
  fromName: string;
  fromAddress: string;
  messageCount: number;
};
export type WeekInsights = {
  /** Messages that arrived while the rules were running. */
  messageCount: number;
  /** Messages that were sorted into Daily or Weekly on arrival. */
  avoidedCount: number;
  totals: IntrayTotals;
  /** Seven days in the account’s timezone, ending today. */
  days: DayInsight[];
  /** Senders whose mail went to Now and was never opened. */
  unopenedSenders: SenderInsight[];
  /** Senders whose mail was opened before its release. */
  earlyOpenedSenders: SenderInsight[];
};
export type InsightsTotal = {
  /** Messages that were sorted into Daily or Weekly on arrival. */
  avoidedCount: number;
};
export type MatchMode = 'all' | 'any';
export type ConditionField =
  | 'fromAddress'
  | 'fromDomain'
  | 'subjectContains'
  | 'toMeOnly'
  | 'hasGmailLabel'
  | 'threadIRepliedTo'
  | 'senderIsPriorRecipient'
  | 'containsSignInCode';
export type Condition = {
  field: ConditionField;
  /** Empty for the fields that take no value. */
  value: string;
  negate: boolean;
};
export type RuleDefinition = {
  name: string;
  matchMode: MatchMode;
  conditions: Condition[];
  targetIntray: Intray;
  enabled: boolean;
};
export type Suggestion = {
  id: string;
  senderAddress: string;
  senderName: string;
  proposedRule: RuleDefinition;
  reason: string;
  /** Messages that support the reason. */
  evidenceCount: number;
  /** Past messages that the proposed rule matches. */
  matchCount: number;
  status: 'pending' | 'accepted' | 'dismissed';
  createdAt: string;
};
export type SuggestionList = {
  items: Suggestion[];
};
export type RuleOrigin = 'user' | 'suggestion' | 'correction';
export type Rule = {
  id: string;
  name: string;
  matchMode: MatchMode;
  conditions: Condition[];
  targetIntray: Intray;
  enabled: boolean;
  position: number;
  origin: RuleOrigin;
  createdAt: string;
};
export type ConditionInput = {
  field: ConditionField;
  value?: string;
  negate?: boolean;
};
export type RuleChanges = {
  name?: string;
  matchMode?: MatchMode;
  conditions?: ConditionInput[];
  targetIntray?: Intray;
  enabled?: boolean;
};
export type PresetKey =
  | 'signInCodes'
  | 'repliesToMe'
  | 'peopleIWriteTo'
  | 'colleagues'
  | 'timeSensitive'
  | 'promotionsAndSocial';
export type Preset = {
  name: string;
  matchMode: MatchMode;
  conditions: Condition[];
  targetIntray: Intray;
  enabled: boolean;
  key: PresetKey;
  /** True when the account has it as an enabled rule. */
  accepted: boolean;
};
export type PresetList = {
  items: Preset[];
};
export type RuleList = {
  items: Rule[];
};
export type PresetSelection = {
  presetKeys: PresetKey[];
  /** Senders whose mail must always go to Now. */
  senderAddresses?: string[];
};
export type MessageSummary = {
  id: string;
  fromName: string;
  fromAddress: string;
  subject: string;
  receivedAt: string;
};
export type CandidateSender = {
  fromName: string;
  fromAddress: string;
};
export type PresetPreview = {
  /** Messages of the last 30 days: the notifications without rules. */
  messageCount: number;
  intrayCounts: {
    now: number;
    daily: number;
    weekly: number;
  };
  presetCounts: {
    key: PresetKey;
    messageCount: number;
  }[];
  answeredCount: number;
  /** Answered messages that would have gone to Now. */
  caughtCount: number;
  /** The newest of the other answered messages. */
  missedMessages: MessageSummary[];
  candidateSenders: CandidateSender[];
};
export type RuleCreation = {
  name: string;
  matchMode?: MatchMode;
  conditions: ConditionInput[];
  targetIntray: Intray;
  enabled?: boolean;
  /** Repeating an id replaces that rule, so a request can be retried. */
  id?: string;
  /** The index at which to insert the rule. By default, `origin` decides. */
  position?: number;
  origin?: RuleOrigin;
  /** The moved message from which a correction was made. */
  correctedMessageId?: string;
};
export type RuleOrder = {
  /** Every rule of the account, in the new order. */
  ruleIds: string[];
};
export type ShadowingRule = {
  id: string;
  name: string;
  targetIntray: Intray;
  messageCount: number;
};
export type RulePreview = {
  /** The number of recent messages examined, at most 500. */
  messageCount: number;
  matchCount: number;
  sampleMessages: MessageSummary[];
  /** Earlier rules that would sort some of the matches. */
  shadowingRules: ShadowingRule[];
};
export type RulePreviewRequest = {
  matchMode?: MatchMode;
  conditions: ConditionInput[];
  origin?: RuleOrigin;
  /** The moved message from which a correction was made. */
  correctedMessageId?: string;
  /** The rule being edited, which keeps its position. */
  id?: string;
};
export type HeldMatches = {
  /** Held messages that applying the rule would move. */
  messageCount: number;
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useCompleteSetupMutation,
  useSyncAccountMutation,
  useRemoveLabelsMutation,
  useResumeSortingMutation,
  useUpdateMessageMutation,
  useGetMessageQuery,
  useLazyGetMessageQuery,
  useUpdateMessagesMutation,
  useReleaseIntrayMutation,
  useGetSettingsQuery,
  useLazyGetSettingsQuery,
  useUpdateSettingsMutation,
  useSignInMutation,
  useSignOutMutation,
  useListIntraysQuery,
  useLazyListIntraysQuery,
  useListReleasedMessagesQuery,
  useLazyListReleasedMessagesQuery,
  useSearchGmailQuery,
  useLazySearchGmailQuery,
  useListGmailLabelsQuery,
  useLazyListGmailLabelsQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useGetSubscriptionQuery,
  useLazyGetSubscriptionQuery,
  useVerifyPurchaseMutation,
  useGetMessageContentQuery,
  useLazyGetMessageContentQuery,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useDownloadAttachmentQuery,
  useLazyDownloadAttachmentQuery,
  useSendMessageMutation,
  useGetSendStatusQuery,
  useLazyGetSendStatusQuery,
  useListContactsQuery,
  useLazyListContactsQuery,
  useGetWeekInsightsQuery,
  useLazyGetWeekInsightsQuery,
  useGetInsightsTotalQuery,
  useLazyGetInsightsTotalQuery,
  useListSuggestionsQuery,
  useLazyListSuggestionsQuery,
  useAcceptSuggestionMutation,
  useDismissSuggestionMutation,
  useListPresetsQuery,
  useLazyListPresetsQuery,
  useAcceptPresetsMutation,
  usePreviewPresetsQuery,
  useLazyPreviewPresetsQuery,
  useListRulesQuery,
  useLazyListRulesQuery,
  useCreateRuleMutation,
  useReorderRulesMutation,
  usePreviewRuleQuery,
  useLazyPreviewRuleQuery,
  useUpdateRuleMutation,
  useDeleteRuleMutation,
  useCountHeldMatchesQuery,
  useLazyCountHeldMatchesQuery,
  useMoveHeldMatchesMutation,
} = injectedRtkApi;
