"""Trains the letter model on the directory that `npm run write-samples` has filled."""

import argparse
import json
import random
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import torch
from torch import nn

from export_model import LetterModel, export_model, fold_projection
from extract_features import COMPONENT_COUNT, extract_features
from network import ClassEmbeddings, compute_logits, create_encoder

EPOCH_COUNT = 4
BATCH_SIZE = 80
LEARNING_RATE = 0.004
WARMUP_SHARE = 0.01
DECAY_SHARE = 0.8
# The share of the other scripts' classes that each step sets against a script's own.
FOREIGN_CLASS_SHARE = 0.02
BLANK_CLASS = 0
MODEL_PATH = Path(__file__).parents[2] / "functions/src/receipts/recognition/letters.onnx"


@dataclass
class Sample:
    features: torch.Tensor
    classes: list[int]


@dataclass
class Script:
    class_mask: torch.Tensor
    samples: list[Sample]


def load_scripts(directory: Path) -> tuple[list[str], list[Script]]:
    """Returns the alphabet of all scripts, and their samples."""
    letters_by_name = {path.stem: json.loads(path.read_text()) for path in directory.glob("*.json")}
    alphabet = ["", *sorted(set().union(*letters_by_name.values()))]
    class_by_letter = {letter: index for index, letter in enumerate(alphabet)}
    scripts = []
    for name, letters in letters_by_name.items():
        script = Script(torch.zeros(len(alphabet), dtype=torch.bool), [])
        script.class_mask[[class_by_letter[letter] for letter in letters]] = True
        for path in directory.glob(f"{name}-*.pt"):
            features, frame_counts, texts = torch.load(path)
            for rows, text in zip(features.split(frame_counts), texts):
                script.samples.append(Sample(rows, [class_by_letter[letter] for letter in text]))
        scripts.append(script)
    return alphabet, scripts


def shuffle_forever(samples: list[Sample]) -> Iterator[Sample]:
    while True:
        yield from random.sample(samples, len(samples))


def compute_loss(
    frames: torch.Tensor, samples: list[Sample], embeddings: torch.Tensor, class_mask: torch.Tensor
) -> torch.Tensor:
    """The CTC loss. The classes of `class_mask` that no sample has count as one, for speed."""
    labels = torch.tensor([BLANK_CLASS, *(label for sample in samples for label in sample.classes)])
    used_classes, targets = labels.unique(return_inverse=True)
    unused_classes = class_mask.index_fill(0, used_classes, False).nonzero()[:, 0]
    used_embeddings, unused_embeddings = embeddings.index_select(
        0, torch.cat([used_classes, unused_classes])
    ).split([len(used_classes), len(unused_classes)])
    unused_logit = compute_logits(frames, unused_embeddings).logsumexp(1, keepdim=True)
    logits = torch.cat([compute_logits(frames, used_embeddings), unused_logit], 1)
    frame_counts = [len(sample.features) for sample in samples]
    return nn.functional.ctc_loss(
        nn.utils.rnn.pad_sequence(logits.log_softmax(1).split(frame_counts)),
        targets[1:],
        frame_counts,
        [len(sample.classes) for sample in samples],
        reduction="sum",
        zero_infinity=True,
    )


def train_model(model: LetterModel, scripts: list[Script], progresses: Iterable[float]) -> None:
    """Takes one step for each of `progresses`, which rise from 0 to 1."""
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.05, fused=True)
    sample_count = sum(len(script.samples) for script in scripts)
    streams = [shuffle_forever(script.samples) for script in scripts]
    sizes = [round(BATCH_SIZE * len(script.samples) / sample_count) for script in scripts]
    for step, progress in enumerate(progresses):
        rate_factor = min(progress / WARMUP_SHARE, (1 - progress) / DECAY_SHARE, 1)
        optimizer.param_groups[0]["lr"] = LEARNING_RATE * rate_factor
        batches = [list(islice(stream, size)) for stream, size in zip(streams, sizes)]
        samples = [sample for batch in batches for sample in batch]
        labels = [label for sample in samples for label in sample.classes]
        foreign_mask = torch.rand(len(scripts[0].class_mask)) < FOREIGN_CLASS_SHARE
        foreign_mask[labels] = True
        # The strips are joined into one, which spares the padding.
        frames = model.encoder(torch.cat([sample.features for sample in samples]).float())
        frame_counts = [sum(len(sample.features) for sample in batch) for batch in batches]
        embeddings = model.embeddings()
        loss = sum(
            compute_loss(script_frames, batch, embeddings, script.class_mask | foreign_mask)
            for script, batch, script_frames in zip(scripts, batches, frames.split(frame_counts))
        ) / len(labels)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        if step % 200 == 0:
            print(f"{progress:.0%}: loss {loss.item():.3f}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path)
    parser.add_argument("--out", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    # The probabilities of unlikely classes are denormal numbers, which are slow.
    torch.set_flush_denormal(True)
    mean, projection = extract_features(arguments.directory)
    alphabet, scripts = load_scripts(arguments.directory)
    model = LetterModel(create_encoder(COMPONENT_COUNT), ClassEmbeddings(alphabet))
    step_count = EPOCH_COUNT * sum(len(script.samples) for script in scripts) // BATCH_SIZE
    train_model(model, scripts, (step / step_count for step in range(step_count)))
    fold_projection(model.encoder[0], mean, projection)
    export_model(model, alphabet, arguments.out)


if __name__ == "__main__":
    main()
