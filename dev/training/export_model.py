"""Writes the trained layers as the ONNX model that the reader loads."""

import io
import json
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import nn

from network import ClassEmbeddings, compute_logits

CANDIDATE_COUNT = 16


class LetterModel(nn.Module):
    """Maps the features of one strip to the likeliest classes of each frame."""

    def __init__(self, encoder: nn.Sequential, embeddings: ClassEmbeddings):
        super().__init__()
        self.encoder = encoder
        self.embeddings = embeddings

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        frames = self.encoder(features.flatten(0, 2).T)
        best = compute_logits(frames, self.embeddings()).softmax(1).topk(CANDIDATE_COUNT)
        return best.values, best.indices.int()


def fold_projection(layer: nn.Linear, mean: torch.Tensor, projection: torch.Tensor) -> None:
    """Makes `layer` take the features as they are before `mean` and `projection` are applied."""
    layer.weight.data = layer.weight.data @ projection.T
    layer.bias.data -= layer.weight.data @ mean


def store_as_float16(graph: onnx.GraphProto) -> None:
    """Halves the file. ONNX Runtime converts the weights back when it loads them."""
    for tensor in graph.initializer:
        if tensor.data_type == onnx.TensorProto.FLOAT and len(tensor.dims) == 2:
            name = tensor.name
            values = onnx.numpy_helper.to_array(tensor).astype(np.float16)
            tensor.CopyFrom(onnx.numpy_helper.from_array(values, f"{name}.float16"))
            cast = onnx.helper.make_node("Cast", [tensor.name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


def export_model(model: LetterModel, alphabet: list[str], output_path: Path) -> None:
    buffer = io.BytesIO()
    torch.onnx.export(
        model.eval(),
        (torch.zeros(1, 480, 4, 20),),
        buffer,
        input_names=["features"],
        output_names=["probabilities", "classes"],
        dynamic_axes={"features": {3: "frames"}},
        do_constant_folding=False,
        dynamo=False,
    )
    onnx_model = onnx.load_from_string(buffer.getvalue())
    store_as_float16(onnx_model.graph)
    onnx.helper.set_model_props(onnx_model, {"alphabet": json.dumps(alphabet, ensure_ascii=False)})
    onnx.save(onnx_model, output_path)
