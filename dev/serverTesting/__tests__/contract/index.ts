import { describeAccounts } from './accounts';
import { describeConflicts } from './conflicts';
import { ContractLab } from './ContractLab';
import { describeFiles } from './files';
import { describeHistory } from './history';
import { describeInvitations } from './invitations';
import { describeLookup } from './lookup';
import { describePull } from './pull';
import { describePush } from './push';
import { describeRoles } from './roles';
import { describeStats } from './stats';

/** `serveLab` puts a lab on the server under test, and returns a factory of clients for it. */
export function describeContract(serveLab) {
  const createLab = () => new ContractLab(serveLab);
  describe('accounts', () => describeAccounts(createLab));
  describe('invitations', () => describeInvitations(createLab));
  describe('push', () => describePush(createLab));
  describe('pull', () => describePull(createLab));
  describe('lookup', () => describeLookup(createLab));
  describe('concurrent offline work', () => describeConflicts(createLab));
  describe('roles', () => describeRoles(createLab));
  describe('files', () => describeFiles(createLab));
  describe('statistics', () => describeStats(createLab));
  describe('history', () => describeHistory(createLab));
}
