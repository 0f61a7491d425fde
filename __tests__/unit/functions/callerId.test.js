import { getCallerId } from '../../../functions/emailCode/callerId.js';

test('takes the last entry of the header', () => {
  expect(getCallerId('198.51.100.1, 198.51.100.2,203.0.113.7')).toBe('203.0.113.7');
});

test('treats an IPv4-mapped address as its IPv4 address', () => {
  expect(getCallerId('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

test('gives one id to the addresses of an IPv6 /64 network', () => {
  expect(getCallerId('2001:db8::1')).toBe(getCallerId('2001:0db8:0:0:a:b:c:d'));
});

test('gives different ids to different IPv6 /64 networks', () => {
  expect(getCallerId('2001:db8:0:1::1')).not.toBe(getCallerId('2001:db8:0:2::1'));
});

test.each([undefined, '', 'not an address'])('gives the shared id to the header %p', (header) => {
  expect(getCallerId(header)).toBe('unknown');
});
