import { buildOffering } from '../../../../test/buildOffering';
import { buildAllocation, buildPersonalData, EXAMPLE_NOTIFICATION, NOW } from '../../../../test/builders';
import type { Allocation } from '../../allocation';
import type { BrokerageMessage } from '../classification';
import { classifyNotification } from '../classifyNotification';
import { decideCapture } from './decideCapture';

const OWN_ACCOUNT = '11-***-01';
const CHILD_ACCOUNT = '22-***-02';
const EARLIER_OFFERING = { offeringId: 'o_earlier', nameText: '한빛소재' };
const ASK_FOR_HOLDER = { action: 'requestReview', reason: 'unknownHolder' };

function decideMessage(allocations: Partial<Allocation>[], { quantity = 12, account = '' } = {}) {
  const offerings = [buildOffering()];
  const body = `${account}\n종목명: 가나바이오\n배정수량: ${quantity}주`;
  const message = classifyNotification({ ...EXAMPLE_NOTIFICATION, body }, offerings, NOW) as BrokerageMessage;
  const data = buildPersonalData({
    holders: [{ id: 'h_child', name: '첫째' }],
    allocations: allocations.map(buildAllocation),
  });
  const capture = { id: 'c_new', hash: 'new', receivedAt: NOW.toISOString(), rawText: body, message };
  return decideCapture(data, capture, offerings);
}

describe('a later message', () => {
  it('changes nothing when its quantity is equal', () => {
    expect(decideMessage([{ quantity: 12 }])).toEqual({ action: 'keepRecords' });
  });

  it.each([5, 0])('needs review when its quantity is %i instead of 12', (quantity) => {
    expect(decideMessage([{ quantity: 12 }], { quantity })).toMatchObject({ reason: 'quantityMismatch' });
  });

  it('links a free-text allocation of the same name instead of adding another', () => {
    expect(decideMessage([{ offeringId: null, nameText: '(주) 가나 바이오' }])).toMatchObject({
      action: 'updateAllocation',
      allocation: { offeringId: 'o_101', quantity: 12 },
    });
  });

  it('supplies the account of an allocation that has none', () => {
    expect(decideMessage([{ maskedAccount: null }], { account: OWN_ACCOUNT })).toMatchObject({
      allocation: { maskedAccount: OWN_ACCOUNT },
    });
  });

  it('adds an allocation when it comes from another brokerage', () => {
    expect(decideMessage([{ brokerage: '교보증권' }]).action).toBe('addAllocation');
  });
});

describe('the holder', () => {
  it('is asked for when a second account has an equal quantity', () => {
    expect(decideMessage([{ maskedAccount: OWN_ACCOUNT }], { account: CHILD_ACCOUNT })).toEqual(
      ASK_FOR_HOLDER,
    );
  });

  it('is the one learned for the account in an earlier offering', () => {
    const allocations = [
      { maskedAccount: OWN_ACCOUNT },
      { ...EARLIER_OFFERING, holderId: 'h_child', maskedAccount: CHILD_ACCOUNT },
    ];

    expect(decideMessage(allocations, { account: CHILD_ACCOUNT })).toMatchObject({
      action: 'addAllocation',
      holderId: 'h_child',
    });
  });

  it('is asked for when the account is new at the brokerage', () => {
    const allocations = [{ ...EARLIER_OFFERING, maskedAccount: OWN_ACCOUNT }];

    expect(decideMessage(allocations, { account: CHILD_ACCOUNT })).toEqual(ASK_FOR_HOLDER);
  });

  it('is asked for when the brokerage has several holders and the message has no account', () => {
    expect(decideMessage([EARLIER_OFFERING, { ...EARLIER_OFFERING, holderId: 'h_child' }])).toEqual(
      ASK_FOR_HOLDER,
    );
  });

  it('is not asked for when every holder already has that quantity', () => {
    expect(decideMessage([{ holderId: null }, { holderId: 'h_child' }])).toEqual({ action: 'keepRecords' });
  });

  it("is not asked for in another account's zero allocation", () => {
    const decision = decideMessage([{ maskedAccount: OWN_ACCOUNT }], { quantity: 0, account: CHILD_ACCOUNT });

    expect(decision.action).toBe('addZeroNotice');
  });
});
