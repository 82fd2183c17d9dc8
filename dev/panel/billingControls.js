/** One radio group per field of the fake billing state. */
export const BILLING_CONTROLS = [
  {
    field: 'entitlement',
    title: 'Subscription',
    options: [
      {label: 'None', value: 'none'},
      {label: 'Active', value: 'active'},
      {label: 'Expired', value: 'expired'},
    ],
  },
  {
    field: 'outcome',
    title: 'Store response',
    options: [
      {label: 'Success', value: 'success'},
      {label: 'Cancelled', value: 'cancelled'},
      {label: 'Pending', value: 'pending'},
      {label: 'Unavailable', value: 'unavailable'},
    ],
  },
  {
    field: 'delayMs',
    title: 'Delay',
    options: [
      {label: 'No delay', value: 0},
      {label: '2 s', value: 2000},
      {label: '10 s (timeout)', value: 10000},
    ],
  },
  {
    field: 'hasPlans',
    title: 'Plans',
    options: [
      {label: 'Two plans', value: true},
      {label: 'No plans', value: false},
    ],
  },
];
