const FREE_ENTITLEMENT = { pro: false, trial: false, expiresAt: null };

/**
 * The subject is `{billingService, setPurchaseOutcome, approvePurchase, lapseSubscription}` for a
 * first-time subscriber at noon UTC on 6 October 2026.
 */
export const billingContract = {
  async 'grants nothing before a purchase'({ billingService }, expect) {
    expect(await billingService.getEntitlement()).toMatchObject(FREE_ENTITLEMENT);
    expect(await billingService.restore()).toMatchObject(FREE_ENTITLEMENT);
  },

  async 'starts with the trial, which restore finds again'({ billingService }, expect) {
    expect(await billingService.getOffer()).toEqual({
      productId: 'app.lapwing.pro.yearly',
      price: '£29.99',
      trialEligible: true,
    });
    const expected = { pro: true, trial: true, expiresAt: '2026-10-13T12:00:00.000Z' };
    expect(await billingService.purchase()).toMatchObject(expected);
    expect(await billingService.restore()).toMatchObject(expected);
  },

  async 'sells a year without a trial after a lapse'(
    { billingService, lapseSubscription },
    expect,
  ) {
    await billingService.purchase();
    lapseSubscription();
    expect(await billingService.getEntitlement()).toMatchObject({ pro: false, trial: false });
    expect((await billingService.getOffer()).trialEligible).toBe(false);
    expect(await billingService.purchase()).toMatchObject({
      pro: true,
      trial: false,
      expiresAt: '2027-10-06T12:00:00.000Z',
    });
  },

  async 'resolves a cancelled purchase and rejects a failed one'(subject, expect) {
    subject.setPurchaseOutcome('cancel');
    expect(await subject.billingService.purchase()).toEqual({
      ...FREE_ENTITLEMENT,
      isPending: false,
    });
    subject.setPurchaseOutcome('fail');
    await expect(subject.billingService.purchase()).rejects.toThrow();
  },

  async 'grants a pending purchase only after its approval, and reports that'(subject, expect) {
    subject.setPurchaseOutcome('pending');
    expect(await subject.billingService.purchase()).toEqual({
      ...FREE_ENTITLEMENT,
      isPending: true,
    });
    expect((await subject.billingService.getEntitlement()).isPending).toBe(true);
    const changed = new Promise(resolve => subject.billingService.subscribe(resolve));
    subject.approvePurchase();
    await changed;
    expect(await subject.billingService.getEntitlement()).toMatchObject({ pro: true, trial: true });
  },
};
