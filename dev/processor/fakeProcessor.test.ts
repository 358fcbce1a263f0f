import { processorSuite } from '../../test/support/processorSuite';
import { fakeProcessor } from './fakeProcessor';

const processor = fakeProcessor();
const { charges, refunds, transfers } = processor.state;

processorSuite({
  connect: processor.connect,
  movedFor: (jobId) =>
    [...charges, ...transfers, ...refunds]
      .filter((entry) => entry.jobId === jobId)
      .map(({ amountCents }) => amountCents),
  processor,
});
