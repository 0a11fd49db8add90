"""Runs PaddleOCR's backbone on the samples once, since the training does not change it."""

import base64
import itertools
import json
from pathlib import Path

import numpy as np
import onnxruntime
import torch

STRIP_HEIGHT = 48
# Of 1,920 features. These keep 97% of the variance, and fit in memory.
COMPONENT_COUNT = 768
PROJECTION_SAMPLE_COUNT = 160


def compute_features(session: onnxruntime.InferenceSession, sample: dict) -> torch.Tensor:
    """Returns one row for each frame of `sample`."""
    pixels = np.frombuffer(base64.b64decode(sample["pixels"]), np.uint8)
    image = pixels.reshape(1, 1, STRIP_HEIGHT, -1).astype(np.float32) / 127.5 - 1
    (features,) = session.run(["features"], {"x": image.repeat(3, 1)})
    return torch.from_numpy(features).flatten(0, 2).T


def fit_projection(features: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
    """Returns the mean of `features` and the matrix of their half-whitened principal components."""
    mean, deviation = features.mean(0), features.std(0) + 0.001
    standardized = (features - mean) / deviation
    variances, components = torch.linalg.eigh(standardized.T.cov())
    projection = components[:, -COMPONENT_COUNT:] / variances[-COMPONENT_COUNT:] ** 0.25
    projection /= (standardized @ projection).std()
    return mean, projection / deviation[:, None]


def extract_features(directory: Path) -> tuple[torch.Tensor, torch.Tensor]:
    """Writes a .pt file for each shard in `directory` that has none. Returns the projection."""
    session = onnxruntime.InferenceSession(directory / "recognizer.onnx")
    projection_path = directory / "projection.pt"
    if not projection_path.exists():
        features = [
            compute_features(session, json.loads(line))
            for path in directory.glob("*-0.jsonl")
            for line in itertools.islice(path.open(), PROJECTION_SAMPLE_COUNT)
        ]
        torch.save(fit_projection(torch.cat(features)), projection_path)
    mean, projection = torch.load(projection_path)
    for path in directory.glob("*.jsonl"):
        if path.with_suffix(".pt").exists():
            continue
        samples = [json.loads(line) for line in path.open()]
        features = [(compute_features(session, sample) - mean) @ projection for sample in samples]
        frame_counts = [len(rows) for rows in features]
        labels = [sample["labels"] for sample in samples]
        torch.save((torch.cat(features).half(), frame_counts, labels), path.with_suffix(".pt"))
    return mean, projection
