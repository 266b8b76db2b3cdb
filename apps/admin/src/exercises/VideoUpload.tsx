import { Alert, Button, LinearProgress, Typography } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { LIMITS, UPLOAD_LIMIT_TEXT, UPLOAD_TOO_LARGE } from '@veteran-fitness/core/contract';
import { isCancel } from 'axios';
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { api } from '../api/client';

export function VideoUpload({ path, label }: { path: string; label: string }): ReactElement {
  const queryClient = useQueryClient();
  const picker = useRef<HTMLInputElement>(null);
  const sending = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);

  const upload = useMutation({
    async mutationFn(video: File) {
      if (video.size > LIMITS.uploadBytes) throw new Error(UPLOAD_TOO_LARGE);
      setPercent(0);
      sending.current = new AbortController();
      await api.postForm(
        path,
        { video },
        {
          signal: sending.current.signal,
          onUploadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
        },
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [path] }),
  });

  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) upload.mutate(file);
    // So that choosing the same file again counts as a change.
    target.value = '';
  }

  if (upload.isPending) {
    const isSent = percent === 100;
    return (
      <>
        <LinearProgress
          aria-label="Upload"
          variant={isSent ? 'indeterminate' : 'determinate'}
          value={percent}
          sx={{ height: 8, borderRadius: 1 }}
        />
        <Typography>
          {isSent ? 'Converting. A long video can take a few minutes.' : `Uploading: ${percent}%`}
        </Typography>
        {!isSent && (
          <Button variant="outlined" onClick={() => sending.current?.abort()}>
            Cancel upload
          </Button>
        )}
      </>
    );
  }
  return (
    <>
      {upload.error && !isCancel(upload.error) && (
        <Alert severity="error" variant="outlined">
          {upload.error.message}
        </Alert>
      )}
      <input
        ref={picker}
        hidden
        type="file"
        aria-label="Video file"
        accept=".mov,.mp4,video/quicktime,video/mp4"
        onChange={choose}
      />
      <Button variant="outlined" onClick={() => picker.current?.click()}>
        {label}
      </Button>
      <Typography variant="body2" color="textSecondary">
        A .mov or .mp4 file of up to {UPLOAD_LIMIT_TEXT}. Its sound and location data are removed.
      </Typography>
    </>
  );
}
