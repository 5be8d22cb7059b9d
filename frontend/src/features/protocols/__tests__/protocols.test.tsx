import { syncRemoteCommand } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  fillSearch,
  openPicker,
  pickDate,
  pressButton,
  pressLink,
} from '@tankside/dev/userActions';
import { saveProtocol } from '@tankside/domain/protocols';
import { addPendingExport, TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addDocument, openNewDocument, openProtocols } from './protocolActions';

let lab;

beforeEach(() => {
  lab = new TestLab();
});

describe('the list', () => {
  it('searches the text of the documents', async () => {
    addDocument(lab, { body: 'Hatch the brine shrimp.' });
    addDocument(lab, { title: 'Cleaning' });
    await openProtocols(lab);

    await fillSearch('shrimp');

    expect(await screen.findByRole('button', { name: 'Feeding' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cleaning' })).toBeNull();
  });

  it('lets a member read but not edit', async () => {
    addDocument(lab, { body: 'Feed twice daily.' });

    await openProtocols(lab, { user: lab.member, size: 'tablet' });

    expect(await screen.findByText('Feed twice daily.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|New document/ })).toBeNull();
  });

  it('deletes a document after asking', async () => {
    addDocument(lab);
    await openProtocols(lab);
    await pressButton('Feeding');

    await pressButton('More actions');
    await pressButton('Delete document');
    await pressButton('Delete');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('saves an animal protocol with its limit and expiry date', async () => {
    await openNewDocument();

    await chooseRadio('Animal protocol');
    await fillField('Approved number of fish', '400');
    await pickDate('Valid until', '2028-03-14');
    await pressButton('Save');

    expect(await screen.findByText('0 of 400 fish used')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 14 Mar 2028')).toBeOnTheScreen();
  });

  it('keeps a limit that another device changed while the form was open', async () => {
    const { id: protocolId } = addDocument(lab, { kind: 'animalProtocol', approvedFishLimit: 400 });
    const app = await openProtocols(lab, { size: 'tablet' });
    await pressButton('Edit');
    await syncRemoteCommand(app, saveProtocol, { protocolId, approvedFishLimit: 900 }, lab.admin);

    await fillField('Title', 'Colony');
    await pressButton('Save');

    expect(await screen.findByLabelText('Usage of Colony')).toHaveTextContent(/0 of 900 fish used/);
  });

  it('starts from a template', async () => {
    await openNewDocument();

    await pressButton('Start from a template');
    await pressButton('Water testing');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'A value out of range' })).toBeOnTheScreen();
  });

  it('keeps a typed title when a template is chosen', async () => {
    await openNewDocument();

    await pressButton('Start from a template');
    await pressButton('Water testing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Feeding');
  });

  it('previews text that the toolbar formatted', async () => {
    await openNewDocument();
    await fillField('Text', 'Mornings');

    await pressButton('Heading');
    await chooseRadio('Preview');

    expect(await screen.findByRole('heading', { name: 'Mornings' })).toBeOnTheScreen();
  });
});

describe('the text reader', () => {
  async function openText(body) {
    addDocument(lab, { body });
    await openProtocols(lab);
    await pressButton('Feeding');
  }

  it('opens a web link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openText('[Supplier](https://example.org/feed)');

    await pressLink('Supplier');

    expect(openUrl).toHaveBeenCalledWith('https://example.org/feed');
  });

  it('shows links of other schemes as plain text', async () => {
    await openText('[One](javascript:void) [Two](file:///feed.txt) [Three](tel:0)');

    expect(await screen.findByText('Three')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it.each([
    ['Dose 5*3*2 mL', 'Dose 5×3×2 mL'],
    ['Wait 5~10 or 20~30 min', 'Wait 5–10 or 20–30 min'],
  ])('keeps the numbers of "%s" apart', async (body, expectedText) => {
    await openText(body);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('loads no image', async () => {
    await openText('![Rack](rack.png) [![Logo](logo.svg)](tel:0)');

    expect(await screen.findAllByText(/^\[Image not shown/)).toHaveLength(2);
  });
});

describe('Move to protocol', () => {
  let stocks;

  beforeEach(() => {
    const source = addDocument(lab, { title: 'Colony', kind: 'animalProtocol' });
    stocks = [10, 15].map((count) => lab.addStockedTank({ protocolId: source.id, count }).stock);
  });

  async function chooseRenewal(approvedFishLimit) {
    addDocument(lab, { title: 'Renewal', kind: 'animalProtocol', approvedFishLimit });
    await openProtocols(lab);
    await pressButton('Colony');
    await pressButton('More actions');
    await pressButton('Move to protocol');
    await openPicker('New protocol');
    await pressButton('Renewal');
  }

  it('moves every live stock of a protocol', async () => {
    await chooseRenewal(100);

    await pressButton('Move 25 fish');
    await pressButton('Move');

    expect(await screen.findByText('25 fish in 2 stocks')).toBeOnTheScreen();
  });

  it('points to a pending export of a stock that it would archive', async () => {
    addPendingExport(lab, stocks[1].id, 5);
    await chooseRenewal(100);

    await pressButton('Open export');

    expect(await screen.findByRole('button', { name: 'Mark as shipped' })).toBeOnTheScreen();
  });

  it('states the excess over the limit of the new protocol', async () => {
    await chooseRenewal(20);

    expect(await screen.findByText(/Renewal would be 5 fish above/)).toBeOnTheScreen();
  });
});
