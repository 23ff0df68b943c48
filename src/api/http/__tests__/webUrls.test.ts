import { listAddressUrls } from '../webUrls';

test.each([
  ['books.example.com', ['https://books.example.com/']],
  ['10.example.com', ['https://10.example.com/']],
  ['http://books.example.com', ['http://books.example.com/']],
  ['192.168.1.20:8083', ['https://192.168.1.20:8083/', 'http://192.168.1.20:8083/']],
  ['nas:8083/books', ['https://nas:8083/books', 'http://nas:8083/books']],
])('the address %s means %j', (address, expected) => {
  expect(listAddressUrls(address).map(url => url.href)).toEqual(expected);
});
