export const legal = {
  contact: {
    title: 'Talk to us',
    operator: 'Timio is operated by {{name}}',
    action: 'Email support',
    failed: 'No email app was found. Write to {{email}}.',
  },
  help: {
    title: 'Help',
    summary: {
      title: 'How Timio works',
      text: 'The client sets a budget, professionals quote within it, and payment follows the work.',
    },
    sections: {
      clients: {
        title: 'If you need a job done',
        text: 'Describe the job and set the most you want to pay. Verified professionals nearby quote at or below that budget.\n\nCompare prices and reviews, and accept one quote. You pay that price, VAT included, after the work is done.',
      },
      providers: {
        title: 'If you are a professional',
        text: 'Choose your services and area, then verify your identity. Quoting is free and there is no commission.\n\nYou see the lowest price and your own rank, and can change your quote while the request is open.',
      },
      ordering: {
        title: 'How quotes are ordered',
        text: 'By price, lowest first. A professional can pay to pin a quote at the top: it is then labelled as paid placement, and the cheapest quote keeps its own label.',
      },
      completion: {
        title: 'When the work is done',
        text: 'The professional marks it done and the client confirms. With no answer in 7 days it is confirmed automatically, but nothing is charged until the client pays.',
      },
      disputes: {
        title: 'If something goes wrong',
        text: 'At any time between acceptance and payment, you can report a problem from the job’s page, which opens a dispute. Payment is put on hold, both sides explain what happened, and support decides.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    summary: {
      title: 'Your data is yours',
      text: 'We keep only what the service needs and sell none of it. You can export or delete it in Settings.',
    },
    sections: {
      collected: {
        title: 'What we store',
        text: 'Your Google account’s identifier (not your email or password), your name, phone and language.\n\nWhat you enter: requests with their address and photos, quotes, messages, visits, reviews, disputes, reports, blocks and, for professionals, a profile and verification documents.\n\nPayment amounts and references, but no card details. Your notifications and their settings, and your phone’s notification token if you allow them.',
      },
      purpose: {
        title: 'Why we use it',
        text: 'To provide the service you asked for, to prevent fraud and abuse, and to keep the payment records that the law requires. IP addresses are used briefly to limit repeated requests. Timio has no advertising or analytics, and does not sell data.',
      },
      location: {
        title: 'Location and photos',
        text: 'Your location is read only with your permission and while you use the app: to place a request or your base, or to find jobs near you. Location and other hidden details are removed from photos.',
      },
      visibility: {
        title: 'Who sees what',
        text: 'Before a quote is accepted, professionals see a request’s town and its position to about 1 km. Only verified ones see its photos. They see the client’s rating and job history in figures, but no name. Afterwards the address and both phone numbers are shared between the client and the chosen professional alone.\n\nA quote’s author and message are seen only by the client. Other professionals see the lowest amount. A professional’s profile and reviews are visible to users, each review with its author’s first name and initial.\n\nSupport sees verification documents with their owner’s profile and phone, reported content with who wrote and who reported it and, in a dispute, the job with its chat and contact details. Each view of a document is logged.',
      },
      thirdParties: {
        title: 'Other companies',
        text: 'Google handles sign-in and draws the map. Where payments, purchases and push notifications are offered, the company that handles each receives only what it needs for that. Traffic to our server is encrypted.',
      },
      device: {
        title: 'On your phone',
        text: 'Screens you have opened, drafts and unsent messages are saved on your phone for use offline. Signing out removes them.',
      },
      retention: {
        title: 'How long',
        text: 'Until you delete your account. Erasure is immediate, or follows your last awarded job within 30 days; only an unresolved dispute can delay it.\n\nPayment amounts, star ratings and each request’s category, town and approximate area stay, without your name. So does what others wrote to you or about you. For a suspended account we keep a one-way code of its Google identifier, so that it cannot register again.',
      },
      rights: {
        title: 'Your rights',
        text: 'You can correct your details in Profile, and export or delete your data in Settings. To object to a use of your data or restrict it, write to us. You can also complain to the Hellenic Data Protection Authority (dpa.gr).',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary: {
      title: 'In short',
      text: 'An accepted quote binds both sides. The client pays that price after the work, with no commission.',
    },
    sections: {
      service: {
        title: 'The service',
        text: 'Timio connects clients with independent professionals in Greece. The agreement for a job is between those two: Timio does not do the work or employ anyone who does. You must be 18 or over and give true details.',
      },
      quotes: {
        title: 'Requests and quotes',
        text: 'A quote includes VAT and cannot exceed the budget. It can be changed or withdrawn while the request is open. Accepting it binds both sides, and the request can no longer be cancelled.\n\nSavings are measured against the client’s own budget and are not guaranteed.',
      },
      payment: {
        title: 'Payment',
        text: 'The client pays exactly the accepted price after the work is done. Timio takes no commission. Work that is neither confirmed nor disputed within 7 days of being marked done counts as received.',
      },
      providers: {
        title: 'Professionals',
        text: 'Only verified professionals can quote. Verification is a check of the documents submitted, not a guarantee of the work. Professionals are responsible for their licences, receipts and taxes.\n\nPaid placement is optional, applies to one quote and does not guarantee the job.',
      },
      reviews: {
        title: 'Reviews',
        text: 'Only the two sides of a paid job can review each other, once each. A review is published at once and can be edited for 14 days.',
      },
      disputes: {
        title: 'Disputes',
        text: 'Either side can open one dispute about a job before it is paid. If support decides for the professional, the accepted price is charged. If it decides for the client, the job is cancelled and any charge refunded. Your legal rights are not affected.',
      },
      conduct: {
        title: 'Conduct',
        text: 'Illegal, misleading or offensive content and harassment are not allowed. You can report content and block users. Support can hide content, revoke a verification or suspend an account, and gives its reason.',
      },
      ending: {
        title: 'Leaving Timio',
        text: 'You can delete your account in Settings whenever no dispute is open. Jobs already awarded must still be finished. Greek law applies to these terms.',
      },
    },
  },
  attributions: {
    title: 'Attributions',
    intro: 'Timio is built with this open data and design work.',
    sources: {
      geoNames: 'Names and positions of towns, adapted. CC BY 4.0.',
      openStreetMap: 'The boundary of Greece. Open Database Licence (ODbL).',
      inter: 'Typeface. SIL Open Font License 1.1.',
      lucide: 'Icons. ISC License.',
    },
    linkFailed: 'The link could not be opened',
  },
};
