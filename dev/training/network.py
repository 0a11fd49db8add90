"""The layers that turn PaddleOCR's features into the letters of every supported script."""

import unicodedata

import torch
from torch import nn

HIDDEN_SIZE = 320
EMBEDDING_SIZE = 160
DILATIONS = (1, 2)
MAX_PART_COUNT = 3


class ContextBlock(nn.Module):
    """A residual convolution over three frames, `dilation` frames apart."""

    def __init__(self, dilation: int):
        super().__init__()
        self.dilation = dilation
        # On a CPU, this is faster than nn.Conv1d.
        self.layers = nn.Sequential(
            nn.Linear(3 * HIDDEN_SIZE, HIDDEN_SIZE, bias=False),
            nn.BatchNorm1d(HIDDEN_SIZE),
            nn.ReLU(),
        )

    def forward(self, frames: torch.Tensor) -> torch.Tensor:
        padded = nn.functional.pad(frames, (0, 0, self.dilation, self.dilation))
        distance = 2 * self.dilation
        return frames + self.layers(torch.cat([padded[:-distance], frames, padded[distance:]], 1))


def create_encoder(input_size: int) -> nn.Sequential:
    """Maps [frame count, input_size] to [frame count, EMBEDDING_SIZE]."""
    return nn.Sequential(
        nn.Linear(input_size, HIDDEN_SIZE),
        *map(ContextBlock, DILATIONS),
        nn.Linear(HIDDEN_SIZE, EMBEDDING_SIZE, bias=False),
        nn.BatchNorm1d(EMBEDDING_SIZE),
    )


class ClassEmbeddings(nn.Module):
    """Each class is the sum of its Unicode parts, so "한" shares what "하" has learned."""

    def __init__(self, alphabet: list[str]):
        super().__init__()
        decomposed = [unicodedata.normalize("NFD", letter) or "\0" for letter in alphabet]
        parts = sorted(set("".join(decomposed)))
        index_by_part = {part: index + 1 for index, part in enumerate(parts)}
        part_indexes = [
            [index_by_part[part] for part in letter] + [0] * (MAX_PART_COUNT - len(letter))
            for letter in decomposed
        ]
        self.register_buffer("part_indexes", torch.tensor(part_indexes, dtype=torch.int32))
        # The last column is the bias.
        self.parts = nn.Embedding(len(parts) + 1, EMBEDDING_SIZE + 1, padding_idx=0)
        self.parts.weight.data *= 0.02
        # Most frames are blank. Starting there shortens the training.
        self.parts.weight.data[index_by_part["\0"], -1] = 8

    def forward(self) -> torch.Tensor:
        return self.parts(self.part_indexes).sum(1)


def compute_logits(frames: torch.Tensor, embeddings: torch.Tensor) -> torch.Tensor:
    return nn.functional.linear(frames, embeddings[:, :-1], embeddings[:, -1])
