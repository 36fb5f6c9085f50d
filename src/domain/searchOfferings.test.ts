import { buildOffering } from '../../test/buildOffering';
import { searchOfferings } from './searchOfferings';

const offerings = [
  buildOffering({ name: '가나바이오' }),
  buildOffering({ name: '바른메디텍', aliases: ['BR Medi'], brokerages: ['한국투자증권'] }),
  buildOffering({ name: '샘플제7호기업인수목적', brokerages: ['KB증권'] }),
];

it.each([
  ['나 바이', '가나바이오'],
  ['ㄱㄴㅂ', '가나바이오'],
  ['가ㄴ', '가나바이오'],
  ['바르', '바른메디텍'],
  ['brmedi', '바른메디텍'],
  ['한투', '바른메디텍'],
  ['kb', '샘플제7호기업인수목적'],
  ['스팩', '샘플제7호기업인수목적'],
])('finds by "%s" only %s', (query, expectedName) => {
  expect(searchOfferings(offerings, query)).toMatchObject([{ name: expectedName }]);
});

it('treats regular expression syntax as text', () => {
  expect(searchOfferings(offerings, '.*(')).toEqual([]);
});
