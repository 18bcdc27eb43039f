// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/backoffice/api/config': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the client id for the back office's Google sign-in */
    get: operations['getBackofficeConfig'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/sign-in': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange an agent's Google ID token for a cookie */
    post: operations['signInAgent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revoke the agent's cookie */
    post: operations['signOutAgent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the signed-in agent */
    get: operations['getAgent'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/verifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the queue of verifications */
    get: operations['listVerificationCases'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/verifications/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a verification with its provider and documents */
    get: operations['getVerificationCase'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/verifications/{id}/decisions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decide a verification */
    post: operations['decideVerificationCase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/disputes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the queue of disputes */
    get: operations['listDisputeCases'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/disputes/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a dispute with its need, quote, evidence and payments */
    get: operations['getDisputeCase'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/disputes/{id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the chat between the parties to a dispute, newest first */
    get: operations['listDisputeMessages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/disputes/{id}/decisions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decide a dispute */
    post: operations['decideDisputeCase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the queue of reports */
    get: operations['listReportCases'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/reports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a report with the reported content */
    get: operations['getReportCase'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/reports/{id}/decisions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decide a report */
    post: operations['decideReportCase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count the waiting cases of each queue */
    get: operations['countWaitingCases'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/audit-log': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List decisions, document views and role changes, newest first */
    get: operations['listAuditEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/backoffice/api/photos/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download a photo that belongs to a case */
    get: operations['getCasePhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @description A frame that the app sends on the WebSocket /ws */
    ClientFrame:
      | {
          /** @enum {string} */
          type: 'message.send';
          payload: {
            clientMsgId: string;
            /** Format: uuid */
            needId: string;
            /** Format: uuid */
            providerId: string;
            body: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'message.read';
          payload: {
            /** Format: uuid */
            needId: string;
            /** Format: uuid */
            providerId: string;
            sequence: number;
          };
        }
      | {
          /** @enum {string} */
          type: 'needs.watch';
          payload: {
            needIds: string[];
          };
        }
      | {
          /** @enum {string} */
          type: 'ping';
          payload: Record<string, never>;
        };
    /** @description A frame that the server sends on the WebSocket /ws */
    ServerFrame:
      | {
          /** @enum {string} */
          type: 'message.ack';
          payload: {
            clientMsgId: string;
            /** Format: uuid */
            id: string;
            sequence: number;
            /** Format: date-time */
            sentAt: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'message.refused';
          payload: {
            clientMsgId: string;
            code: components['schemas']['ProblemCode'];
            detail: string;
            retryAfterSeconds?: number;
          };
        }
      | {
          /** @enum {string} */
          type: 'message.new';
          payload: components['schemas']['Message'];
        }
      | {
          /** @enum {string} */
          type: 'thread.read';
          payload: {
            /** Format: uuid */
            needId: string;
            /** Format: uuid */
            providerId: string;
            /** Format: uuid */
            readerId: string;
            sequence: number;
            /** Format: date-time */
            readAt: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'need.changed';
          payload: {
            /** Format: uuid */
            needId: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'user.changed';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'notifications.changed';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'resync';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'pong';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'error';
          payload: {
            code: components['schemas']['ProblemCode'];
            detail: string;
            retryAfterSeconds?: number;
          };
        };
    /** @enum {string} */
    ProblemCode:
      | 'validation_failed'
      | 'malformed_request'
      | 'unauthenticated'
      | 'invalid_id_token'
      | 'forbidden'
      | 'https_required'
      | 'profile_incomplete'
      | 'account_suspended'
      | 'deletion_pending'
      | 'not_found'
      | 'idempotency_key_reused'
      | 'payload_too_large'
      | 'rate_limited'
      | 'internal_error'
      | 'service_unavailable'
      | 'photo_too_large'
      | 'photo_invalid'
      | 'photo_not_found'
      | 'address_not_found'
      | 'outside_greece'
      | 'invalid_transition'
      | 'need_not_open'
      | 'need_has_quotes'
      | 'budget_not_raised'
      | 'quote_changed'
      | 'provider_profile_required'
      | 'provider_not_verified'
      | 'own_need'
      | 'quote_exists'
      | 'quote_not_active'
      | 'quote_above_budget'
      | 'date_in_past'
      | 'date_too_far'
      | 'visit_changed'
      | 'payments_unavailable'
      | 'review_not_allowed'
      | 'review_exists'
      | 'review_locked'
      | 'boost_unavailable'
      | 'already_boosted'
      | 'purchase_invalid'
      | 'chat_closed'
      | 'verification_exists'
      | 'name_locked'
      | 'dispute_not_allowed'
      | 'dispute_closed'
      | 'deletion_blocked_by_dispute'
      | 'case_already_decided'
      | 'agent_is_party';
    Message: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      /** @description Numbers a thread from 1, without gaps */
      sequence: number;
      /** Format: uuid */
      senderId: string;
      clientMsgId: string;
      /** @description Empty when hidden, or when its sender was erased */
      body: string;
      isHidden: boolean;
      /** Format: date-time */
      sentAt: string;
      /** Format: date-time */
      readAt: string | null;
    };
    DataExport: {
      /** Format: date-time */
      exportedAt: string;
      account: {
        [key: string]: unknown;
      };
      records: {
        [key: string]: {
          [key: string]: unknown;
        }[];
      };
    };
    Problem: {
      status: number;
      code: components['schemas']['ProblemCode'];
      detail: string;
      errors?: {
        field: string;
        /** @enum {string} */
        code: 'too_small' | 'too_big' | 'invalid_phone' | 'invalid';
      }[];
      /** Format: uuid */
      needId?: string;
      /** Format: uuid */
      disputeId?: string;
      retryAfterSeconds?: number;
    };
    DeletionStatus: {
      /** @enum {string} */
      status: 'not_requested' | 'pending' | 'erased';
      /** Format: date-time */
      escalatesAt: string | null;
      unfinishedNeeds: {
        /** Format: uuid */
        id: string;
        title: string;
        category: components['schemas']['Category'];
      }[];
    };
    /** @enum {string} */
    Category:
      'property_renovation' | 'education' | 'technical' | 'home' | 'professional' | 'personal';
    User: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      phone: string | null;
      locale: components['schemas']['Locale'];
      isProvider: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      deletionRequestedAt: string | null;
      suspensionReason: string | null;
    };
    /** @enum {string} */
    Locale: 'el' | 'en';
    Agent: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
    };
    VerificationSummary: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected' | 'revoked';
      providerName: string | null;
      categories: components['schemas']['Category'][];
      documentCount: number;
      /** Format: date-time */
      createdAt: string;
    };
    VerificationCase: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      isOwnCase: boolean;
      decisions: components['schemas']['AuditEntry'][];
      /** Format: uuid */
      nextCaseId: string | null;
      allowedActions: ('approve_verification' | 'reject_verification' | 'revoke_verification')[];
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected' | 'revoked';
      reason: string | null;
      provider: components['schemas']['CaseContact'];
      categories: components['schemas']['Category'][];
      bio: string;
      documents: {
        /** @enum {string} */
        kind: 'id' | 'certificate';
        /** Format: uuid */
        photoId: string;
      }[];
      otherSubmissions: {
        /** Format: uuid */
        id: string;
        /** @enum {string} */
        status: 'pending' | 'approved' | 'rejected' | 'revoked';
        reason: string | null;
        /** Format: date-time */
        createdAt: string;
      }[];
    };
    AuditEntry: {
      id: number;
      /** @enum {string} */
      action:
        | 'approve_verification'
        | 'reject_verification'
        | 'revoke_verification'
        | 'review_dispute'
        | 'resolve_for_client'
        | 'resolve_for_provider'
        | 'dismiss_report'
        | 'hide_content'
        | 'suspend_author'
        | 'lift_suspension'
        | 'view_document'
        | 'grant_role'
        | 'revoke_role';
      /** Format: uuid */
      agentId: string | null;
      agentName: string | null;
      /** @enum {string} */
      targetType: 'verification' | 'dispute' | 'report' | 'user';
      /** Format: uuid */
      targetId: string;
      targetName: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    CaseContact: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      locale: components['schemas']['Locale'];
      isSuspended: boolean;
      /** Format: date-time */
      createdAt: string;
      phone: string | null;
    };
    DisputeSummary: {
      /** Format: uuid */
      id: string;
      status: components['schemas']['DisputeStatus'];
      reason: components['schemas']['DisputeReason'];
      title: string;
      category: components['schemas']['Category'];
      amountCents: number;
      clientName: string | null;
      providerName: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    DisputeStatus: 'open' | 'in_review' | 'resolved_client' | 'resolved_provider' | 'closed';
    /** @enum {string} */
    DisputeReason: 'not_done' | 'quality' | 'price' | 'other';
    DisputeCase: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      isOwnCase: boolean;
      decisions: components['schemas']['AuditEntry'][];
      /** Format: uuid */
      nextCaseId: string | null;
      allowedActions: ('review_dispute' | 'resolve_for_client' | 'resolve_for_provider')[];
      status: components['schemas']['DisputeStatus'];
      reason: components['schemas']['DisputeReason'];
      events: components['schemas']['DisputeEvent'][];
      client: components['schemas']['CaseContact'];
      provider: components['schemas']['CaseContact'];
      need: {
        title: string;
        description: string;
        category: components['schemas']['Category'];
        addressText: string | null;
        budgetCents: number;
        status: components['schemas']['NeedStatus'];
        statusBeforeDispute: components['schemas']['NeedStatus'] | null;
        photos: string[];
      };
      quote: {
        amountCents: number;
        message: string;
        /** Format: date */
        startDate: string;
      };
      payment: components['schemas']['Payment'] | null;
    };
    DisputeEvent: {
      id: number;
      /** @enum {string} */
      kind: 'opened' | 'replied' | 'in_review' | 'resolved_client' | 'resolved_provider' | 'closed';
      /** @enum {string} */
      actorRole: 'client' | 'provider' | 'agent' | 'system';
      text: string | null;
      photos: string[];
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    NeedStatus:
      | 'open'
      | 'awarded'
      | 'done_by_provider'
      | 'completed'
      | 'paid'
      | 'cancelled'
      | 'expired'
      | 'disputed';
    Payment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      amountCents: number;
      /**
       * @default EUR
       * @enum {string}
       */
      currency?: 'EUR';
      /** @enum {string} */
      status: 'pending' | 'succeeded' | 'failed' | 'refunded';
      providerRef: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      settledAt: string | null;
    };
    CaseMessage: {
      /** Format: uuid */
      id: string;
      senderRole: components['schemas']['PartyRole'];
      body: string;
      isHidden: boolean;
      /** Format: date-time */
      sentAt: string;
    };
    /** @enum {string} */
    PartyRole: 'client' | 'provider';
    ReportSummary: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      status: 'open' | 'dismissed' | 'content_hidden' | 'author_suspended' | 'suspension_lifted';
      targetType: components['schemas']['ReportTargetType'];
      reason: components['schemas']['ReportReason'];
      authorName: string | null;
      excerpt: string;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    ReportTargetType: 'need' | 'profile' | 'review' | 'message';
    /** @enum {string} */
    ReportReason: 'spam' | 'offensive' | 'fraud' | 'other';
    ReportCase: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      isOwnCase: boolean;
      decisions: components['schemas']['AuditEntry'][];
      /** Format: uuid */
      nextCaseId: string | null;
      allowedActions: ('dismiss_report' | 'hide_content' | 'suspend_author' | 'lift_suspension')[];
      /** @enum {string} */
      status: 'open' | 'dismissed' | 'content_hidden' | 'author_suspended' | 'suspension_lifted';
      targetType: components['schemas']['ReportTargetType'];
      reason: components['schemas']['ReportReason'];
      description: string;
      decisionReason: string | null;
      liftReason: string | null;
      reporter: components['schemas']['CasePerson'] | null;
      author: components['schemas']['CasePerson'] | null;
      content: {
        title: string | null;
        text: string;
        stars: number | null;
        photos: string[];
      };
      openReportCount: number;
    };
    CasePerson: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      locale: components['schemas']['Locale'];
      isSuspended: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    WaitingCounts: {
      verification: number;
      dispute: number;
      report: number;
    };
    Block: {
      /** Format: uuid */
      userId: string;
      displayName: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    BoostOffer: {
      priceCents: number;
      creditCount: number;
    };
    Purchase: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      quoteId: string;
      /**
       * @default boost
       * @enum {string}
       */
      product?: 'boost';
      amountCents: number;
      /** @enum {string} */
      status: 'pending' | 'succeeded' | 'failed';
      /** Format: date-time */
      appliedAt: string | null;
    };
    BrowseNeed: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      regionName: string;
      /** @description Rounded to a grid of about 1 km, as is lng. */
      lat: number;
      lng: number;
      distanceKm: number;
      budgetCents: number;
      /** Format: date-time */
      deadline: string;
      /** Format: date-time */
      createdAt: string;
      standing: components['schemas']['Standing'];
    };
    /** @description What a provider may know about the quotes on a need. */
    Standing: {
      quoteCount: number;
      lowestAmountCents: number | null;
      /** @description By price. Equal amounts share a rank. */
      rank: number | null;
      /** @description The amount of the own lost quote minus the accepted amount. */
      differenceFromAcceptedCents: number | null;
    };
    BrowseArea: {
      lat: number;
      lng: number;
      radiusKm: number;
      regionName: string;
      /**
       * @description The saved base is used unless the query has a lat and lng inside Greece.
       * @enum {string}
       */
      source: 'device' | 'base';
      isDeviceOutsideGreece: boolean;
    };
    ThreadSummary: {
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      viewerRole: components['schemas']['PartyRole'];
      needTitle: string;
      needCategory: components['schemas']['Category'];
      needStatus: components['schemas']['NeedStatus'];
      otherParty: {
        /** Format: uuid */
        id: string;
        /** @description A client's name is shown only to the awarded provider */
        displayName: string | null;
        isDeleted: boolean;
      };
      quote: {
        amountCents: number;
        /** Format: date */
        startDate: string;
        status: components['schemas']['QuoteStatus'];
      } | null;
      lastMessage: {
        /** Format: uuid */
        senderId: string;
        /** @description Empty when hidden, or when its sender was erased */
        body: string;
        isHidden: boolean;
      } | null;
      /** Format: date-time */
      lastActivityAt: string;
      unreadCount: number;
    };
    /** @enum {string} */
    QuoteStatus: 'active' | 'withdrawn' | 'accepted' | 'lost';
    Thread: {
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      viewerRole: components['schemas']['PartyRole'];
      needTitle: string;
      needCategory: components['schemas']['Category'];
      needStatus: components['schemas']['NeedStatus'];
      otherParty: {
        /** Format: uuid */
        id: string;
        /** @description A client's name is shown only to the awarded provider */
        displayName: string | null;
        isDeleted: boolean;
      };
      quote: {
        amountCents: number;
        /** Format: date */
        startDate: string;
        status: components['schemas']['QuoteStatus'];
      } | null;
      lastMessage: {
        /** Format: uuid */
        senderId: string;
        /** @description Empty when hidden, or when its sender was erased */
        body: string;
        isHidden: boolean;
      } | null;
      /** Format: date-time */
      lastActivityAt: string;
      unreadCount: number;
      isLowestQuote: boolean;
      visit: {
        /** Format: date-time */
        scheduledAt: string;
        isConfirmed: boolean;
      } | null;
      /** @enum {string|null} */
      sendRefusal: 'chat_closed' | 'account_suspended' | 'deletion_pending' | null;
    };
    Dispute: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      openedBy: string | null;
      reason: components['schemas']['DisputeReason'];
      description: string | null;
      photos: string[];
      status: components['schemas']['DisputeStatus'];
      resolutionNote: string | null;
      /** Format: date-time */
      createdAt: string;
      events: components['schemas']['DisputeEvent'][];
      viewerRole: components['schemas']['PartyRole'];
      otherPartyName: string | null;
      need: {
        title: string;
        category: components['schemas']['Category'];
        amountCents: number;
      };
      allowedActions: ('reply' | 'withdraw')[];
    };
    Earnings: {
      paidThisMonthCents: number;
      awaitingPaymentCents: number;
      winRatePercent: number | null;
      months: {
        /** Format: date */
        month: string;
        amountCents: number;
        needCount: number;
      }[];
    };
    PaidNeed: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      amountCents: number;
      /** Format: date-time */
      paidAt: string;
    };
    Savings: {
      savedCents: number;
      paidNeedCount: number;
    };
    ResolvedLocation: {
      lat: number;
      lng: number;
      /** @description The town's name, in the user's language */
      regionName: string;
      /** @description The town's wider region */
      areaName: string;
      alternatives: components['schemas']['NamedLocation'][];
    };
    NamedLocation: {
      lat: number;
      lng: number;
      /** @description The town's name, in the user's language */
      regionName: string;
      /** @description The town's wider region */
      areaName: string;
    };
    NeedDetail: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      status: components['schemas']['NeedStatus'];
      regionName: string;
      budgetCents: number;
      /** Format: date-time */
      deadline: string;
      /** Format: date-time */
      createdAt: string;
      awardedAmountCents: number | null;
      savingsPercent: number | null;
      /** Format: date-time */
      autoCompleteAt: string | null;
      suggestsHigherBudget: boolean;
      viewerRole: components['schemas']['PartyRole'];
      /**
       * @description Providers only
       * @enum {string|null}
       */
      viewerVerification: 'none' | 'pending' | 'verified' | 'rejected' | null;
      description: string;
      /** @description Empty when the viewer may not see them */
      photos: string[];
      photoCount: number;
      /** @description Rounded, except for the client and the awarded provider */
      lat: number;
      /** @description Rounded, except for the client and the awarded provider */
      lng: number;
      addressText: string | null;
      /** @description From the provider's base to the rounded point */
      distanceKm: number | null;
      /** @description Client only */
      hiddenReason: string | null;
      /** Format: uuid */
      awardedQuoteId: string | null;
      events: components['schemas']['NeedEvent'][];
      client: components['schemas']['NeedClient'];
      awardedProvider: {
        /** Format: uuid */
        id: string;
        displayName: string | null;
        isVerified: boolean;
        ratingAvg: number | null;
        ratingCount: number;
        completedCount: number;
        phone: string | null;
      } | null;
      /** @description Client only. Boosted first, then by price */
      quotes: components['schemas']['ReceivedQuote'][];
      ownQuote: components['schemas']['Quote'] | null;
      standing: components['schemas']['Standing'] | null;
      payment: components['schemas']['Payment'] | null;
      ownReview: components['schemas']['Review'] | null;
      receivedReview: components['schemas']['Review'] | null;
      dispute: {
        /** Format: uuid */
        id: string;
        status: components['schemas']['DisputeStatus'];
      } | null;
      visit: components['schemas']['Visit'] | null;
      allowedActions: components['schemas']['NeedAction'][];
    };
    NeedEvent: {
      /** @enum {string} */
      kind:
        | 'post'
        | 'accept'
        | 'cancel'
        | 'expire'
        | 'mark_done'
        | 'mark_received'
        | 'auto_complete'
        | 'pay'
        | 'open_dispute'
        | 'withdraw_dispute'
        | 'resolve_for_client'
        | 'resolve_for_provider';
      status: components['schemas']['NeedStatus'];
      /** @enum {string} */
      actorRole: 'client' | 'provider' | 'agent' | 'system';
      /** Format: date-time */
      createdAt: string;
    };
    NeedClient: {
      /** Format: uuid */
      id: string;
      /** @description Null before the award, and after erasure */
      displayName: string | null;
      /** @description Null before the award, and after erasure */
      phone: string | null;
      ratingAvg: number | null;
      ratingCount: number;
      paidCount: number;
      /** @description Share of closed needs that were awarded */
      awardedPercent: number | null;
    };
    ReceivedQuote: {
      /** Format: uuid */
      id: string;
      amountCents: number;
      message: string;
      /** Format: date */
      startDate: string;
      boosted: boolean;
      isCheapest: boolean;
      savingsPercent: number;
      provider: components['schemas']['NeedProvider'];
    };
    NeedProvider: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      isVerified: boolean;
      ratingAvg: number | null;
      ratingCount: number;
      completedCount: number;
    };
    Quote: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      amountCents: number;
      message: string;
      /** Format: date */
      startDate: string;
      status: components['schemas']['QuoteStatus'];
      boosted: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
    };
    Review: {
      /** Format: uuid */
      id: string;
      stars: number;
      text: string;
      /** Format: date-time */
      createdAt: string;
    };
    Visit: {
      /** Format: date-time */
      scheduledAt: string;
      /** Format: uuid */
      proposedBy: string;
      /** Format: date-time */
      confirmedAt: string | null;
    };
    /** @enum {string} */
    NeedAction:
      | 'accept'
      | 'cancel'
      | 'edit'
      | 'raise_budget'
      | 'repost'
      | 'quote'
      | 'edit_quote'
      | 'withdraw_quote'
      | 'boost'
      | 'mark_done'
      | 'mark_received'
      | 'pay'
      | 'review'
      | 'edit_review'
      | 'open_dispute'
      | 'propose_visit'
      | 'confirm_visit';
    NeedInput: {
      title: string;
      category: components['schemas']['Category'];
      description: string;
      /** @default [] */
      photos?: string[];
      lat: number;
      lng: number;
      /** @description The nearest town, when absent */
      addressText?: string;
      budgetCents: number;
      deadlineDays: number;
    };
    MyNeed: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      status: components['schemas']['NeedStatus'];
      regionName: string;
      budgetCents: number;
      /** Format: date-time */
      deadline: string;
      /** Format: date-time */
      createdAt: string;
      awardedAmountCents: number | null;
      savingsPercent: number | null;
      /** Format: date-time */
      autoCompleteAt: string | null;
      suggestsHigherBudget: boolean;
      group: components['schemas']['NeedGroup'];
      /** @description Needs in the group, on all pages */
      groupSize: number;
      /** @description Active quotes, cheapest first */
      quoteAmountsCents: number[];
      providerName: string | null;
    };
    /** @enum {string} */
    NeedGroup: 'waiting' | 'open' | 'in_progress' | 'finished';
    Notification: {
      /** Format: uuid */
      id: string;
      kind: components['schemas']['NotificationKind'];
      /** Format: uuid */
      needId: string | null;
      needTitle: string | null;
      needCategory: components['schemas']['Category'] | null;
      note: string | null;
      read: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    NotificationKind:
      | 'new_need'
      | 'new_quote'
      | 'outbid'
      | 'budget_raised'
      | 'no_quotes'
      | 'quote_won'
      | 'quote_lost'
      | 'need_expired'
      | 'need_cancelled'
      | 'work_done'
      | 'work_received'
      | 'auto_completed'
      | 'review_received'
      | 'deletion_requested'
      | 'payment_reminder'
      | 'payment_succeeded'
      | 'payment_failed'
      | 'paid'
      | 'visit_proposed'
      | 'visit_confirmed'
      | 'visit_reminder'
      | 'dispute_opened'
      | 'dispute_updated'
      | 'dispute_resolved'
      | 'dispute_withdrawn'
      | 'verification_approved'
      | 'verification_rejected'
      | 'verification_revoked'
      | 'content_hidden'
      | 'account_suspended'
      | 'suspension_lifted';
    NotificationPreferences: {
      mutedGroups: components['schemas']['NotificationGroup'][];
    };
    /** @enum {string} */
    NotificationGroup:
      'messages' | 'new_needs' | 'quotes' | 'progress' | 'visits' | 'payments' | 'support';
    Receipt: {
      payment: components['schemas']['Payment'];
      viewerRole: components['schemas']['PartyRole'];
      title: string;
      category: components['schemas']['Category'];
      budgetCents: number;
      clientName: string | null;
      providerName: string | null;
    };
    PriceGuide: {
      /** @description The middle half of recent accepted prices nearby. Null below ten paid needs */
      range: {
        lowCents: number;
        highCents: number;
        paidCount: number;
      } | null;
      /** @description Verified providers whose service area contains the point */
      providerCount: number;
      /** @description True when counting stopped at providerCount */
      hasMoreProviders: boolean;
    };
    OwnProviderProfile: {
      /** Format: uuid */
      userId: string;
      categories: components['schemas']['Category'][];
      bio: string;
      baseLat: number;
      baseLng: number;
      regionName: string;
      radiusKm: number;
      verification: components['schemas']['VerificationStatus'];
      ratingAvg: number | null;
      ratingCount: number;
      completedCount: number;
    };
    /** @enum {string} */
    VerificationStatus: 'none' | 'pending' | 'verified' | 'rejected';
    PublicProvider: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      bio: string;
      categories: components['schemas']['Category'][];
      regionName: string;
      radiusKm: number;
      verification: components['schemas']['VerificationStatus'];
      ratingAvg: number | null;
      ratingCount: number;
      completedCount: number;
      ratingHistogram: {
        stars: number;
        count: number;
      }[];
    };
    ProviderReview: {
      /** Format: uuid */
      id: string;
      stars: number;
      text: string;
      /** Format: date-time */
      createdAt: string;
      authorName: string | null;
      isOwn: boolean;
      category: components['schemas']['Category'];
    };
    OwnQuote: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      amountCents: number;
      message: string;
      /** Format: date */
      startDate: string;
      status: components['schemas']['QuoteStatus'];
      boosted: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** @enum {string} */
      group: 'action_required' | 'in_progress' | 'active' | 'closed';
      /** @description Null for a withdrawn quote. */
      standing: {
        quoteCount: number;
        lowestAmountCents: number | null;
        /** @description By price. Equal amounts share a rank. */
        rank: number | null;
        /** @description The amount of the own lost quote minus the accepted amount. */
        differenceFromAcceptedCents: number | null;
      } | null;
      need: {
        /** Format: uuid */
        id: string;
        title: string;
        category: components['schemas']['Category'];
        status: components['schemas']['NeedStatus'];
        regionName: string;
        budgetCents: number;
        /** Format: date-time */
        deadline: string;
      };
    };
    PublicConfig: {
      capabilities: {
        payments: boolean;
        boost: boolean;
      };
      operator: {
        name: string;
        email: string;
      };
    };
    Verification: {
      status: components['schemas']['VerificationStatus'];
      hasProviderProfile: boolean;
      submission: {
        /** Format: uuid */
        idPhoto: string | null;
        certificatePhotos: string[];
        isRevoked: boolean;
        reason: string | null;
        /** Format: date-time */
        createdAt: string;
        /** Format: date-time */
        decidedAt: string | null;
      } | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getBackofficeConfig: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            googleClientId: string;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  signInAgent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          idToken: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  signOutAgent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getAgent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listVerificationCases: {
    parameters: {
      query?: {
        status?: 'pending' | 'approved' | 'rejected' | 'revoked';
        search?: string;
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['VerificationSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getVerificationCase: {
    parameters: {
      query?: {
        status?: 'pending' | 'approved' | 'rejected' | 'revoked';
        search?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VerificationCase'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  decideVerificationCase: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json':
          | {
              /** @enum {string} */
              action: 'approve_verification';
            }
          | {
              /** @enum {string} */
              action: 'reject_verification' | 'revoke_verification';
              reason: string;
            };
      };
    };
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listDisputeCases: {
    parameters: {
      query?: {
        status?:
          'unresolved' | 'open' | 'in_review' | 'resolved_client' | 'resolved_provider' | 'closed';
        reason?: components['schemas']['DisputeReason'];
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['DisputeSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getDisputeCase: {
    parameters: {
      query?: {
        status?:
          'unresolved' | 'open' | 'in_review' | 'resolved_client' | 'resolved_provider' | 'closed';
        reason?: components['schemas']['DisputeReason'];
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DisputeCase'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listDisputeMessages: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['CaseMessage'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  decideDisputeCase: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json':
          | {
              /** @enum {string} */
              action: 'review_dispute';
            }
          | {
              /** @enum {string} */
              action: 'resolve_for_client' | 'resolve_for_provider';
              reason: string;
            };
      };
    };
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listReportCases: {
    parameters: {
      query?: {
        status?: 'open' | 'dismissed' | 'content_hidden' | 'author_suspended' | 'suspension_lifted';
        targetType?: components['schemas']['ReportTargetType'];
        reason?: components['schemas']['ReportReason'];
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ReportSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getReportCase: {
    parameters: {
      query?: {
        status?: 'open' | 'dismissed' | 'content_hidden' | 'author_suspended' | 'suspension_lifted';
        targetType?: components['schemas']['ReportTargetType'];
        reason?: components['schemas']['ReportReason'];
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportCase'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  decideReportCase: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json':
          | {
              /** @enum {string} */
              action: 'dismiss_report';
            }
          | {
              /** @enum {string} */
              action: 'hide_content' | 'suspend_author' | 'lift_suspension';
              reason: string;
            };
      };
    };
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  countWaitingCases: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WaitingCounts'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listAuditEntries: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
        type?: 'all' | 'decisions' | 'views';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['AuditEntry'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getCasePhoto: {
    parameters: {
      query?: {
        size?: 'thumbnail' | 'full';
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
}
