import { createS3MediaStore } from '../../apps/api/src/adapters/s3MediaStore';
import { describeMediaStore } from '../../apps/api/test/support/mediaStoreSuite';

const { S3_BUCKET, S3_ENDPOINT } = process.env;
if (!S3_BUCKET || !S3_ENDPOINT)
  throw new Error('S3_BUCKET and S3_ENDPOINT must name an existing bucket for test objects');

await describeMediaStore('S3 MediaStore', createS3MediaStore(S3_BUCKET, S3_ENDPOINT));
